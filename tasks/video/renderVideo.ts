import {TICKS_PER_SECOND} from '@/constants/limits';
import type {Allowance} from '@/rules/paywall/tiers';
import {folderOf, tempPath} from '@/rules/photo/paths';
import {
  planSliderVideo,
  planTicks,
  planTimelapse,
  timelapseRuns,
} from '@/rules/video/videoPlan';
import {currentAllowance, requireExtras} from '@/tasks/paywall/entitlement';
import {discardTemp, requireSpace} from '@/tasks/shell/storage';
import type {LabelStyle} from '@/types/compare';
import type {Photo, ProjectSummary} from '@/types/records';
import type {JobControl, Services} from '@/types/services';
import type {
  EncodeJob,
  ShapeCount,
  TimelapseSettings,
  VideoFormat,
  VideoPlan,
} from '@/types/video';
import {JournalError, stopIfCancelled} from '@/utils/errors';
import {safeFileName} from '@/utils/text';

import {openStills} from './stills';

async function encodeTo(
  services: Services,
  plan: VideoPlan,
  jobId: string,
  path: string,
  {signal, onProgress}: JobControl,
): Promise<VideoFormat> {
  const total = planTicks(plan);
  const writer = await services.files.openWriter(path);
  const stills = openStills(services, plan, jobId);
  const job: EncodeJob = {
    spec: plan.spec,
    nextStill: stills.next,
    write: writer.write,
    async reached(ticks) {
      stopIfCancelled(signal);
      onProgress(ticks, total);
    },
  };
  try {
    return await services.video.encode(job, signal);
  } finally {
    await Promise.all([stills.close(), writer.close()]);
  }
}

/** Streams a plan to a file under tmp/, and leaves nothing there if it fails. */
async function render(
  services: Services,
  plan: VideoPlan,
  nameFor: (format: VideoFormat) => string,
  control: JobControl,
): Promise<string> {
  const seconds = planTicks(plan) / TICKS_PER_SECOND;
  await requireSpace(services, (plan.spec.bitrate * seconds) / 8);
  const jobId = services.newId();
  const partial = tempPath(jobId, 'partial');
  try {
    const format = await encodeTo(services, plan, jobId, partial, control);
    // The encoder's last flush cannot be stopped.
    stopIfCancelled(control.signal);
    const path = tempPath(jobId, nameFor(format));
    await services.files.move(partial, path);
    return path;
  } catch (error) {
    await discardTemp(services, folderOf(partial));
    throw error;
  }
}

async function timelapsePhotos(
  services: Services,
  {id, photoCount}: ProjectSummary,
  allowance: Allowance,
): Promise<Photo[]> {
  const runs = timelapseRuns(photoCount, allowance);
  return (
    await Promise.all(runs.map(run => services.db.photos.page(id, ...run)))
  ).flat();
}

/** The shapes of the photos that a timelapse uses, without reading a long series. */
export async function timelapseShapes(
  services: Services,
  project: ProjectSummary,
  allowance: Allowance,
): Promise<ShapeCount[]> {
  if (project.photoCount <= allowance.timelapsePhotos)
    return services.db.photos.shapes(project.id);
  return (await timelapsePhotos(services, project, allowance)).map(
    ({width, height}) => ({width, height, count: 1}),
  );
}

/** `leftOut` holds the ids of photos to go without. The rest keep their days and scale. */
export async function renderTimelapse(
  services: Services,
  project: ProjectSummary,
  settings: TimelapseSettings,
  leftOut: string[],
  control: JobControl,
): Promise<string> {
  const allowance = await currentAllowance(services);
  const all = await timelapsePhotos(services, project, allowance);
  const photos = all.filter(({id}) => !leftOut.includes(id));
  if (photos.length < 2) throw new JournalError('tooFewPhotos');
  const shapes = await timelapseShapes(services, project, allowance);
  return render(
    services,
    planTimelapse(photos, {first: all[0]!, shapes}, settings, allowance),
    format => safeFileName(project.name, 'timelapse', format),
    control,
  );
}

type SliderChoice = {photoIds: string[]; labelStyle: LabelStyle};

/** The two photos may come in either order. */
export async function readSliderPlan(
  services: Services,
  project: ProjectSummary,
  {photoIds, labelStyle}: SliderChoice,
): Promise<VideoPlan> {
  const {photos} = services.db;
  const [a, b] = await Promise.all(photoIds.map(id => photos.get(id)));
  if (a?.projectId !== project.id || b?.projectId !== project.id)
    throw new JournalError('photoGone');
  const inOrder = (await photos.position(a)) < (await photos.position(b));
  return planSliderVideo(
    inOrder ? [a, b] : [b, a],
    project.first ?? a,
    labelStyle,
    await currentAllowance(services),
  );
}

export async function renderSliderVideo(
  services: Services,
  project: ProjectSummary,
  choice: SliderChoice,
  control: JobControl,
): Promise<string> {
  await requireExtras(services, 'sliderVideo');
  return render(
    services,
    await readSliderPlan(services, project, choice),
    format => safeFileName(project.name, 'slider', format),
    control,
  );
}
