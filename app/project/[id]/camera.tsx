import type {ReactElement} from 'react';

import ProjectCamera from '@/components/camera/ProjectCamera';
import WithProject from '@/components/shell/WithProject';

export default function CameraScreen(): ReactElement {
  return <WithProject view={ProjectCamera} />;
}
