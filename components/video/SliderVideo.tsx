import type {ReactElement} from 'react';

import ReadFailure from '@/components/common/ReadFailure';
import PremiumOnly from '@/components/paywall/PremiumOnly';
import {goBack} from '@/hooks/common/navigation';
import {useSliderVideo} from '@/hooks/video/useSliderVideo';
import type {ProjectSummary} from '@/types/records';

import PlanPreview from './PlanPreview';
import VideoPage from './VideoPage';

type Props = {project: ProjectSummary};

export default function SliderVideo({project}: Props): ReactElement {
  const {plan, ...job} = useSliderVideo(project);
  return (
    <PremiumOnly feature="sliderVideo" title="Slider video">
      <VideoPage
        {...job}
        title="Slider video"
        subtitle="The divider sweeps from left to right in five seconds."
        disabled={Boolean(plan.error)}
        onBack={() => goBack(`/project/${project.id}/compare`)}
      >
        <ReadFailure read={plan} />
        {!plan.error && <PlanPreview plan={plan.value} share={0.58} />}
      </VideoPage>
    </PremiumOnly>
  );
}
