import type {ReactElement} from 'react';

import ProjectDetail from '@/components/project/ProjectDetail';
import WithProject from '@/components/shell/WithProject';

export default function ProjectScreen(): ReactElement {
  return <WithProject view={ProjectDetail} />;
}
