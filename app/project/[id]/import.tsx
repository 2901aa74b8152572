import type {ReactElement} from 'react';

import WithProject from '@/components/shell/WithProject';
import {screenNamed} from '@/components/shell/screenNamed';

const ProjectImport = screenNamed('ProjectImport');

export default function ImportScreen(): ReactElement {
  return <WithProject view={ProjectImport} />;
}
