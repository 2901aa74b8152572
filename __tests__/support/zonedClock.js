import {DAY_MS, MINUTE_MS} from '@/constants/limits';

const formats = new Map();

/** "2028-03-12 03:30", as a clock in that zone shows the instant. */
export function wallText(instant, timeZone) {
  if (!formats.has(timeZone)) {
    const options = {timeZone, dateStyle: 'short', timeStyle: 'short'};
    formats.set(timeZone, {
      format: new Intl.DateTimeFormat('sv-SE', options).format,
      known: new Map(),
    });
  }
  const {format, known} = formats.get(timeZone);
  if (!known.has(instant)) known.set(instant, format(instant));
  return known.get(instant);
}

export const wallTime = text => Date.parse(`${text.replace(' ', 'T')}Z`);

/** A Clock that reads `place.now` and `place.zone`, and resolves times as Date does. */
export function zonedClock(place) {
  const offsetAt = instant =>
    Math.ceil((wallTime(wallText(instant, place.zone)) - instant) / MINUTE_MS);
  return {
    now: () => place.now,
    offsetAt,
    instantOf(time) {
      const [before, after] = [time - DAY_MS, time + DAY_MS].map(
        near => time - offsetAt(near) * MINUTE_MS,
      );
      const shows = instant => instant + offsetAt(instant) * MINUTE_MS === time;
      return !shows(before) && shows(after) ? after : before;
    },
  };
}
