import {useLocalSearchParams} from 'expo-router';

import {type Read, useRead} from '@/hooks/common/useRead';
import {type Exporter, useExportJob} from '@/hooks/export/useExportJob';
import {useAllowance} from '@/hooks/paywall/useAllowance';
import {services} from '@/services/device';
import {readSliderPlan, renderSliderVideo} from '@/tasks/video/renderVideo';
import type {LabelStyle} from '@/types/compare';
import type {ProjectSummary} from '@/types/records';
import type {VideoPlan} from '@/types/video';

type SliderVideo = {exporter: Exporter; plan: Read<VideoPlan>; render(): void};

export function useSliderVideo(project: ProjectSummary): SliderVideo {
  const {
    a = '',
    b = '',
    labels,
  } = useLocalSearchParams<{a?: string; b?: string; labels?: string}>();
  const labelStyle: LabelStyle = labels === 'weeks' ? 'weeks' : 'days';
  const choice = {photoIds: [a, b], labelStyle};
  const {watermark} = useAllowance();
  const exporter = useExportJob('sliderVideo');
  return {
    exporter,
    plan: useRead(
      ['project', project.id, 'sliderVideo', choice, watermark],
      () => readSliderPlan(services, project, choice),
    ),
    render: () =>
      void exporter.run(async control => ({
        path: await renderSliderVideo(services, project, choice, control),
      })),
  };
}
