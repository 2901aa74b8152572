import type {ReactElement} from 'react';

import WithProject from '@/components/shell/WithProject';
import {screenNamed} from '@/components/shell/screenNamed';

const HandAlignment = screenNamed('HandAlignment');

export default function AlignScreen(): ReactElement {
  return <WithProject view={HandAlignment} />;
}
