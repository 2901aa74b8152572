import {COPY_EDGE_PX} from '@/constants/limits';
import {wallTimeOf} from '@/rules/photo/days';
import {shrinkTo} from '@/rules/photo/geometry';
import {tempPath} from '@/rules/photo/paths';
import {decodeSize} from '@/rules/video/videoFrame';
import {ensureCopy} from '@/tasks/photo/copies';
import type {Bytes, Services} from '@/types/services';
import type {PaintedStill, Still, VideoPlan} from '@/types/video';
import {dateTimeText} from '@/utils/dateText';
import {Cancelled, codeOf, isDiskFull, JournalError} from '@/utils/errors';

/** Stills being read and painted ahead of the one that the encoder has. */
const PAINT_AHEAD = 3;

export class StillDamaged extends JournalError<'stillDamaged'> {
  readonly photoId: string;

  constructor({photo, label}: Still, cause: unknown) {
    const name = `${label} (${dateTimeText(wallTimeOf(photo))})`;
    super('stillDamaged', {name, cause});
    this.photoId = photo.id;
  }
}

type Stills = {
  next(): Promise<PaintedStill | null>;
  /** Waits for the stills in hand, whose memory it frees. */
  close(): Promise<void>;
};

/** Ways to a still's JPEG, the better first: the 1920 px copy, unless that would be enlarged. */
function sourcesOf(
  services: Services,
  jobId: string,
  still: Still,
): (() => Promise<Bytes>)[] {
  const {files, imaging} = services;
  const {photo} = still;
  const {width, height} = decodeSize(still);
  const size = shrinkTo(photo, Math.max(width, height));
  const fromCopy = async (): Promise<Bytes> =>
    files.read(await ensureCopy(services, photo, 'screen'));
  const fromOriginal = async (): Promise<Bytes> => {
    const path = tempPath(jobId, `${services.newId()}.jpg`);
    await imaging.makeCopies({...photo, path: photo.fileUri}, [
      {path, ...size},
    ]);
    return files.read(path).finally(() => files.remove(path));
  };
  return Math.max(size.width, size.height) <= COPY_EDGE_PX.screen
    ? [fromCopy, fromOriginal]
    : [fromOriginal, fromCopy];
}

/** Paints a plan's stills in order. Files that it needs go under the job's folder. */
export function openStills(
  services: Services,
  plan: VideoPlan,
  jobId: string,
): Stills {
  // Not awaited, so that Skia and the encoder load side by side.
  const opening = services.video.openPainter(plan);
  opening.catch(() => {});
  const painting: Promise<PaintedStill>[] = [];
  let started = 0;
  let closed = false;

  async function paint(still: Still): Promise<PaintedStill> {
    const painter = await opening;
    let cause: unknown;
    for (const read of sourcesOf(services, jobId, still)) {
      try {
        return {
          ...still.timing,
          pixels: await painter.paint(still, await read()),
        };
      } catch (error) {
        if (isDiskFull(error) || codeOf(error) === 'outOfMemory') throw error;
        services.log.note('video photo', (cause = error));
      }
    }
    throw new StillDamaged(still, cause);
  }

  return {
    async next() {
      if (closed) throw new Cancelled();
      for (
        let still;
        painting.length <= PAINT_AHEAD && (still = plan.stills[started]);
        started++
      ) {
        const work = paint(still);
        // A failure is reported when that still's turn comes.
        work.catch(() => {});
        painting.push(work);
      }
      return painting[0]?.finally(() => painting.shift()) ?? null;
    },
    async close() {
      closed = true;
      await Promise.allSettled(painting);
      (await opening.catch(() => null))?.close();
    },
  };
}
