import {useLocalSearchParams} from 'expo-router';
import {useState} from 'react';

import {type Read, useRead} from '@/hooks/common/useRead';
import {type Exporter, useExportJob} from '@/hooks/export/useExportJob';
import {timelapseKey} from '@/rules/photo/paths';
import {services} from '@/services/device';
import {announceError} from '@/store/toastStore';
import {readTimelapseSettings, writeValue} from '@/tasks/settings/storedValues';
import {renderSliderVideo, renderTimelapse} from '@/tasks/video/renderVideo';
import type {ProjectSummary} from '@/types/records';
import type {TimelapseSettings} from '@/types/video';

export type VideoJob = {exporter: Exporter; render(): void};

type Timelapse = VideoJob & {
  settings?: TimelapseSettings;
  stored: Read<TimelapseSettings>;
  change(changes: Partial<TimelapseSettings>): void;
};

export function useTimelapse(project: ProjectSummary): Timelapse {
  const {id} = project;
  const stored = useRead(['once', 'timelapse', id], () =>
    readTimelapseSettings(services, id),
  );
  const [edited, setEdited] = useState<TimelapseSettings>();
  const settings = edited ?? stored.value;
  const exporter = useExportJob('timelapse');
  return {
    settings,
    stored,
    exporter,
    change(changes) {
      if (!settings) return;
      const next = {...settings, ...changes};
      setEdited(next);
      writeValue(services, timelapseKey(id), next).catch(announceError);
    },
    render: () =>
      settings &&
      void exporter.run(async control => ({
        path: await renderTimelapse(services, project, settings, control),
      })),
  };
}

export function useSliderVideo(project: ProjectSummary): VideoJob {
  const {
    a = '',
    b = '',
    labels,
  } = useLocalSearchParams<{a?: string; b?: string; labels?: string}>();
  const exporter = useExportJob('sliderVideo');
  const labelStyle = labels === 'weeks' ? 'weeks' : 'days';
  return {
    exporter,
    render: () =>
      void exporter.run(async control => ({
        path: await renderSliderVideo(
          services,
          project,
          {photoAId: a, photoBId: b, labelStyle},
          control,
        ),
      })),
  };
}
