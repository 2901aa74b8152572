import {useLocalSearchParams} from 'expo-router';
import {useCallback, useState} from 'react';

import {timelapseKey} from '@/rules/paths';
import {services} from '@/services/device';
import {announceError} from '@/store/toastStore';
import {renderSliderVideo, renderTimelapse} from '@/tasks/renderVideo';
import {readTimelapseSettings, writeValue} from '@/tasks/storedValues';
import type {ProjectSummary, TimelapseSettings} from '@/types/records';

import {type Exporter, useExportJob} from './useExportJob';
import {type Loaded, useLoaded} from './useLoaded';

export type VideoJob = {exporter: Exporter; render(): void};

type Timelapse = VideoJob & {
  settings?: TimelapseSettings;
  error?: string;
  change(changes: Partial<TimelapseSettings>): void;
};

export function useTimelapse(project: ProjectSummary): Timelapse {
  const {id} = project;
  const stored = useLoaded(
    useCallback(() => readTimelapseSettings(services, id), [id]),
  );
  const [edited, setEdited] = useState<TimelapseSettings>();
  const settings = edited ?? stored.value;
  const exporter = useExportJob('timelapse');
  return {
    settings,
    error: stored.error,
    exporter,
    change(changes) {
      if (!settings) return;
      const next = {...settings, ...changes};
      setEdited(next);
      writeValue(services, timelapseKey(id), next).catch(announceError);
    },
    render: () =>
      settings &&
      exporter.start(control =>
        renderTimelapse(services, project, settings, control),
      ),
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
      exporter.start(control =>
        renderSliderVideo(
          services,
          project,
          {photoAId: a, photoBId: b, labelStyle},
          control,
        ),
      ),
  };
}

export function useFileUri(path: string): Loaded<string> {
  return useLoaded(
    useCallback(() => services.files.uri(path), [path]),
    services.files.releaseUri,
  );
}
