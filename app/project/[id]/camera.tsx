import type {ReactElement} from 'react';

import WithProject from '@/components/shell/WithProject';
import {screenNamed} from '@/components/shell/screenNamed';

const ProjectCamera = screenNamed('ProjectCamera');

export default function CameraScreen(): ReactElement {
  return <WithProject view={ProjectCamera} />;
}
