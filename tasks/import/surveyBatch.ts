import {importDate} from '@/rules/import/importDates';
import {seriesRange, straySide} from '@/rules/import/strayDates';
import {provenOrders} from '@/rules/import/writtenDates';
import {epochDayOf} from '@/rules/photo/days';
import type {
  ImportDate,
  PickedFile,
  PictureTags,
  ReviewItem,
  SeriesRange,
  StraySide,
} from '@/types/import';
import type {Photo} from '@/types/records';
import type {Services} from '@/types/services';
import {createQueue} from '@/utils/async';
import {deviceDayOrder} from '@/utils/dayOrder';

import {readPictureTags} from './pictureTags';

type Survey = {
  dateOf(tags: PictureTags, file: PickedFile): ImportDate;
  range: SeriesRange | null;
  strayOf(date: ImportDate): StraySide | null;
};

/** Cameras put their tags first. */
const START_BYTES = 96 * 1024;
const READS_AT_ONCE = 8;

/** A download time, or "now", says nothing of when a series was taken. */
const isOwnDate = ({origin}: ImportDate): boolean =>
  origin !== 'now' && origin !== 'file';

/**
 * A first look at every file's name and start. Whether a date is odd, or is
 * day first, shows only beside the others.
 */
export async function surveyBatch(
  {clock, log}: Services,
  files: PickedFile[],
  {series, held}: {series: Photo[]; held: ReviewItem[]},
  signal: AbortSignal,
): Promise<Survey> {
  const now = clock.now();
  // One "now" for the batch, so that undated photos keep the order picked.
  const stopped = {...clock, now: () => now};
  const today = epochDayOf({takenAt: now, utcOffsetMin: clock.offsetAt(now)});
  const habits = {
    proven: provenOrders(
      [...held.map(({file}) => file), ...files].map(({name}) => name),
    ),
    device: deviceDayOrder(),
  };
  const dateOf: Survey['dateOf'] = (tags, file) =>
    importDate(tags, file, stopped, habits);

  const dates = held.map(({date}) => date);
  const reads = createQueue(READS_AT_ONCE);
  const glance = async (file: PickedFile): Promise<void> => {
    if (signal.aborted) return;
    const start = await file.readStart(START_BYTES);
    dates.push(dateOf(await readPictureTags(start), file));
  };
  // A file that fails here fails again in its turn, and is named then.
  await Promise.all(
    files.map(file =>
      reads(() => glance(file)).catch(log.catcher('import survey')),
    ),
  );

  const range = seriesRange(
    series.map(epochDayOf),
    dates.filter(isOwnDate).map(epochDayOf),
  );
  return {
    dateOf,
    range,
    strayOf: date =>
      isOwnDate(date) ? straySide(epochDayOf(date), range, today) : null,
  };
}
