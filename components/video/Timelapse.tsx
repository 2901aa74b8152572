import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import ReadFailure from '@/components/common/ReadFailure';
import {goBack} from '@/hooks/common/navigation';
import {useAllowance} from '@/hooks/paywall/useAllowance';
import {usePremiumGate} from '@/hooks/paywall/usePremiumGate';
import {useTimelapse} from '@/hooks/video/useVideos';
import {timelapseRuns} from '@/rules/video/videoPlan';
import type {ProjectSummary} from '@/types/records';
import {counted, grouped} from '@/utils/text';

import TimelapseOptions from './TimelapseOptions';
import VideoPage from './VideoPage';

type Props = {project: ProjectSummary};

export default function Timelapse({project}: Props): ReactElement {
  const {settings, stored, change, ...job} = useTimelapse(project);
  const allowance = useAllowance();
  const gate = usePremiumGate();
  const runs = timelapseRuns(project.photoCount, allowance);
  const used = runs.reduce((sum, [, count]) => sum + count, 0);
  const which = runs
    .map(
      ([offset, count]) => `${grouped(offset + 1)}–${grouped(offset + count)}`,
    )
    .join(' and ');
  const seconds = Number((used * (settings?.secondsPerPhoto ?? 0)).toFixed(1));

  return (
    <VideoPage
      {...job}
      title="Timelapse"
      subtitle={`${counted(used, 'photo')}, ${seconds} s, ${allowance.videoShortSidePx}p`}
      disabled={!settings || used < 2}
      onBack={() => goBack(`/project/${project.id}`)}
    >
      <ReadFailure read={stored} />
      {used < 2 && (
        <Notice text="A timelapse needs at least two photos. Take or import more first." />
      )}
      {used >= 2 && allowance.watermark && (
        <Notice text={`The free plan uses photos ${which}, with a watermark.`}>
          <Button
            kind="link"
            label="Every photo at 1080p"
            onPress={() => gate('fullExport', () => {})}
          />
        </Notice>
      )}
      {settings && <TimelapseOptions settings={settings} change={change} />}
    </VideoPage>
  );
}
