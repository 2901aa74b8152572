import type {ReactElement} from 'react';

import WithProject from '@/components/shell/WithProject';
import {screenNamed} from '@/components/shell/screenNamed';

const ProjectCompare = screenNamed('ProjectCompare');

export default function CompareScreen(): ReactElement {
  return <WithProject view={ProjectCompare} />;
}
