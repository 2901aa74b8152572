import {COPY_EDGE_PX} from '@/constants/limits';
import {placePhoto, shrinkTo} from '@/rules/photo/geometry';
import {folderOf, tempPath} from '@/rules/photo/paths';
import {
  planSeconds,
  planSliderVideo,
  planTimelapse,
  timelapseRuns,
} from '@/rules/video/videoPlan';
import {currentAllowance, requireExtras} from '@/tasks/paywall/entitlement';
import {ensureCopy} from '@/tasks/photo/copies';
import {requireSpace} from '@/tasks/shell/storage';
import type {LabelStyle} from '@/types/compare';
import type {Photo, ProjectSummary} from '@/types/records';
import type {Bytes, JobControl, Services} from '@/types/services';
import type {
  Frame,
  TimelapseSettings,
  VideoFormat,
  VideoPlan,
} from '@/types/video';
import {JournalError, stopIfCancelled} from '@/utils/errors';
import {safeFileName} from '@/utils/text';

/** The 1920 px copy or, where that would be enlarged, a larger one from the original. */
async function readForPlan(
  services: Services,
  plan: VideoPlan,
  jobId: string,
  photo: Photo,
): Promise<Bytes> {
  const {files, imaging} = services;
  const {width, height} = placePhoto(photo, plan.spec, plan.framing);
  const edge = Math.floor(Math.max(width, height));
  if (
    Math.min(edge, Math.max(photo.width, photo.height)) <= COPY_EDGE_PX.screen
  ) {
    return files.read(await ensureCopy(services, photo, 'screen'));
  }
  const path = tempPath(jobId, `${services.newId()}.jpg`);
  await imaging.makeCopies({...photo, path: photo.fileUri}, [
    {path, ...shrinkTo(photo, edge)},
  ]);
  return files.read(path).finally(() => files.remove(path));
}

async function encodeTo(
  services: Services,
  plan: VideoPlan,
  jobId: string,
  path: string,
  {signal, onProgress}: JobControl,
): Promise<VideoFormat> {
  const painter = await services.video.openPainter(plan, photo =>
    readForPlan(services, plan, jobId, photo),
  );
  const writer = await services.files.openWriter(path);
  let done = 0;
  const nextFrame = async (): Promise<Frame | null> => {
    stopIfCancelled(signal);
    onProgress(done, plan.pictures.length);
    const picture = plan.pictures[done++];
    return picture
      ? {pixels: await painter.paint(picture), ticks: picture.ticks}
      : null;
  };
  try {
    return await services.video.encode(
      {spec: plan.spec, nextFrame, write: writer.write},
      signal,
    );
  } finally {
    await Promise.all([painter.close(), writer.close()]);
  }
}

/** Streams a plan to a file under tmp/, and leaves nothing there if it fails. */
async function render(
  services: Services,
  plan: VideoPlan,
  nameFor: (format: VideoFormat) => string,
  control: JobControl,
): Promise<string> {
  await requireSpace(services, (plan.spec.bitrate * planSeconds(plan)) / 8);
  const jobId = services.newId();
  const partial = tempPath(jobId, 'partial');
  try {
    const path = tempPath(
      jobId,
      nameFor(await encodeTo(services, plan, jobId, partial, control)),
    );
    await services.files.move(partial, path);
    return path;
  } catch (error) {
    // What cannot be removed now goes with tmp/ at the next launch.
    await services.files
      .remove(folderOf(partial))
      .catch(services.log.catcher('video clean-up'));
    throw error;
  }
}

export async function renderTimelapse(
  services: Services,
  project: ProjectSummary,
  settings: TimelapseSettings,
  control: JobControl,
): Promise<string> {
  const allowance = await currentAllowance(services);
  const runs = await Promise.all(
    timelapseRuns(project.photoCount, allowance).map(run =>
      services.db.photos.page(project.id, ...run),
    ),
  );
  const photos = runs.flat();
  if (photos.length < 2) throw new JournalError('tooFewPhotos');
  return render(
    services,
    planTimelapse(photos, settings, allowance),
    format => safeFileName(project.name, 'timelapse', format),
    control,
  );
}

export async function renderSliderVideo(
  services: Services,
  project: ProjectSummary,
  pair: {photoAId: string; photoBId: string; labelStyle: LabelStyle},
  control: JobControl,
): Promise<string> {
  await requireExtras(services, 'sliderVideo');
  const [a, b] = await Promise.all(
    [pair.photoAId, pair.photoBId].map(id => services.db.photos.get(id)),
  );
  if (!a || !b) throw new JournalError('photoGone');
  return render(
    services,
    planSliderVideo(
      [a, b],
      project.first ?? a,
      pair.labelStyle,
      await currentAllowance(services),
    ),
    format => safeFileName(project.name, 'slider', format),
    control,
  );
}
