import type {ReactElement} from 'react';

import HandAlignment from '@/components/align/HandAlignment';
import WithProject from '@/components/shell/WithProject';

export default function AlignScreen(): ReactElement {
  return <WithProject view={HandAlignment} />;
}
