import type {ReactElement} from 'react';
import {View} from 'react-native';

import Notice from '@/components/common/Notice';
import ReadFailure from '@/components/common/ReadFailure';
import {goBack} from '@/hooks/common/navigation';
import {useAllowance} from '@/hooks/paywall/useAllowance';
import {useTimelapse} from '@/hooks/video/useTimelapse';
import {lengthText, timelapseRuns} from '@/rules/video/videoPlan';
import type {ProjectSummary} from '@/types/records';
import {counted} from '@/utils/text';

import FreeNotice from './FreeNotice';
import PlanPreview from './PlanPreview';
import TimelapseOptions from './TimelapseOptions';
import VideoPage from './VideoPage';

type Props = {project: ProjectSummary};

export default function Timelapse({project}: Props): ReactElement {
  const {
    settings,
    stored,
    shapes,
    preview,
    leftOut,
    change,
    renderWithout,
    ...job
  } = useTimelapse(project);
  const allowance = useAllowance();
  const runs = timelapseRuns(project.photoCount, allowance);
  const used = runs.reduce((sum, [, count]) => sum + count, 0) - leftOut;
  const length = lengthText(used * (settings?.secondsPerPhoto ?? 0));

  return (
    <VideoPage
      {...job}
      title="Timelapse"
      subtitle={
        used < 2 || !settings
          ? counted(used, 'photo')
          : `${counted(used, 'photo')}, ${length}, ${allowance.videoShortSidePx}p`
      }
      note={
        leftOut
          ? `Made without ${counted(leftOut, 'damaged photo')}.`
          : undefined
      }
      disabled={!settings || used < 2}
      onGoWithout={used > 2 ? renderWithout : undefined}
      onBack={() => goBack(`/project/${project.id}`)}
    >
      <ReadFailure read={stored.error ? stored : shapes} />
      {used < 2 ? (
        <Notice text="A timelapse needs at least two photos. Take or import more first." />
      ) : (
        <View className="gap-4">
          {allowance.watermark && <FreeNotice runs={runs} />}
          <PlanPreview plan={preview} share={0.28} />
        </View>
      )}
      {settings && <TimelapseOptions settings={settings} change={change} />}
    </VideoPage>
  );
}
