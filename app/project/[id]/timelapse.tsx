import type {ReactElement} from 'react';

import WithProject from '@/components/shell/WithProject';
import Timelapse from '@/components/video/Timelapse';

export default function TimelapseScreen(): ReactElement {
  return <WithProject view={Timelapse} />;
}
