import type {ReactElement} from 'react';

import WithProject from '@/components/shell/WithProject';
import {screenNamed} from '@/components/shell/screenNamed';

const SliderVideo = screenNamed('SliderVideo');

export default function SliderVideoScreen(): ReactElement {
  return <WithProject view={SliderVideo} />;
}
