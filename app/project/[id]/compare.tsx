import type {ReactElement} from 'react';

import ProjectCompare from '@/components/compare/ProjectCompare';
import WithProject from '@/components/shell/WithProject';

export default function CompareScreen(): ReactElement {
  return <WithProject view={ProjectCompare} />;
}
