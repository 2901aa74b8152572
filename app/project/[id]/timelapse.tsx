import type {ReactElement} from 'react';

import WithProject from '@/components/shell/WithProject';
import {screenNamed} from '@/components/shell/screenNamed';

const Timelapse = screenNamed('Timelapse');

export default function TimelapseScreen(): ReactElement {
  return <WithProject view={Timelapse} />;
}
