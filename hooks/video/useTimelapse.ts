import {useState} from 'react';

import {type Read, useRead} from '@/hooks/common/useRead';
import {type Exporter, useExportJob} from '@/hooks/export/useExportJob';
import {useAllowance} from '@/hooks/paywall/useAllowance';
import {timelapseKey} from '@/rules/photo/paths';
import {timelapseAspect} from '@/rules/video/videoFrame';
import {planTimelapse} from '@/rules/video/videoPlan';
import {services} from '@/services/device';
import {announceError} from '@/store/toastStore';
import {readTimelapseSettings, writeValue} from '@/tasks/settings/storedValues';
import {renderTimelapse, timelapseShapes} from '@/tasks/video/renderVideo';
import {StillDamaged} from '@/tasks/video/stills';
import type {ProjectSummary} from '@/types/records';
import type {TimelapseSettings, VideoPlan} from '@/types/video';

type Timelapse = {
  exporter: Exporter;
  stored: Read<unknown>;
  shapes: Read<unknown>;
  /** With the format that is in force, chosen or not. */
  settings?: TimelapseSettings;
  /** The plan of the first photo alone. */
  preview?: VideoPlan;
  /** How many damaged photos the user chose to go without. */
  leftOut: number;
  change(changes: Partial<TimelapseSettings>): void;
  render(): void;
  /** Present while the last render has failed on a damaged photo. */
  renderWithout?(): void;
};

export function useTimelapse(project: ProjectSummary): Timelapse {
  const {id, first, photoCount} = project;
  const allowance = useAllowance();
  const stored = useRead(['once', 'timelapse', id], () =>
    readTimelapseSettings(services, id),
  );
  const shapes = useRead(
    ['project', id, 'shapes', photoCount, `${allowance.timelapsePhotos}`],
    () => timelapseShapes(services, project, allowance),
    {holdPrevious: true},
  );
  const [edited, setEdited] = useState<TimelapseSettings>();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [damaged, setDamaged] = useState<string>();
  const exporter = useExportJob('timelapse');
  const chosen = edited ?? stored.value;

  const render = async (without: string[]): Promise<void> => {
    if (!chosen) return;
    setLeftOut(without);
    setDamaged(undefined);
    const ending = await exporter.run(async control => ({
      path: await renderTimelapse(services, project, chosen, without, control),
    }));
    if (ending?.error instanceof StillDamaged) setDamaged(ending.error.photoId);
  };

  const outline =
    first && shapes.value?.length ? {first, shapes: shapes.value} : null;
  return {
    exporter,
    stored,
    shapes,
    settings:
      chosen && outline
        ? {...chosen, aspect: timelapseAspect(chosen, outline.shapes)}
        : chosen,
    preview:
      chosen && outline
        ? planTimelapse([outline.first], outline, chosen, allowance)
        : undefined,
    leftOut: leftOut.length,
    change(changes) {
      if (!chosen) return;
      const next = {...chosen, ...changes};
      setEdited(next);
      writeValue(services, timelapseKey(id), next).catch(announceError);
    },
    render: () => void render(leftOut),
    renderWithout: damaged
      ? () => void render([...leftOut, damaged])
      : undefined,
  };
}
