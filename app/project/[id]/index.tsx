import type {ReactElement} from 'react';

import WithProject from '@/components/shell/WithProject';
import {screenNamed} from '@/components/shell/screenNamed';

const ProjectDetail = screenNamed('ProjectDetail');

export default function ProjectScreen(): ReactElement {
  return <WithProject view={ProjectDetail} />;
}
