import type {ReactElement} from 'react';

import WithProject from '@/components/shell/WithProject';
import SliderVideo from '@/components/video/SliderVideo';

export default function SliderVideoScreen(): ReactElement {
  return <WithProject view={SliderVideo} />;
}
