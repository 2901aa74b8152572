import type {ReactElement} from 'react';

import Txt from '@/components/common/Txt';
import PremiumOnly from '@/components/paywall/PremiumOnly';
import {goBack} from '@/hooks/common/navigation';
import {useSliderVideo} from '@/hooks/video/useVideos';
import type {ProjectSummary} from '@/types/records';

import VideoPage from './VideoPage';

type Props = {project: ProjectSummary};

export default function SliderVideo({project}: Props): ReactElement {
  const job = useSliderVideo(project);
  return (
    <PremiumOnly feature="sliderVideo" title="Slider video">
      <VideoPage
        {...job}
        title="Slider video"
        onBack={() => goBack(`/project/${project.id}/compare`)}
      >
        <Txt>
          A five-second clip of your comparison. The divider sweeps from left to
          right, uncovering the second photo.
        </Txt>
      </VideoPage>
    </PremiumOnly>
  );
}
