import {useState} from 'react';

import {latestShotTime} from '@/rules/camera/review';
import {wallTimeOf} from '@/rules/photo/days';
import {chosenDate} from '@/rules/photo/redating';
import {services} from '@/services/device';
import {replaceShot} from '@/store/shotStore';
import type {Shot} from '@/types/camera';
import type {Photo} from '@/types/records';
import type {WallTime} from '@/types/time';
import {describeError} from '@/utils/errors';

type ShotDate = {
  open(): void;
  /** Props for the date sheet, while it is open. */
  sheet: {
    initial: WallTime;
    latest: WallTime;
    error: string | null;
    onSave(time: WallTime): void;
    onClose(): void;
  } | null;
};

/** Sets a shot's date where the device's clock cannot be trusted, even as a limit. */
export function useShotDate(shot: Shot, latest: Photo | null): ShotDate {
  const [asking, setAsking] = useState<{error: string | null} | null>(null);
  const {clock} = services;
  const limit = latestShotTime(clock.now(), latest);
  // The true date is nearer the latest photo's than a clock that is years behind.
  const behind = shot.dateSource === 'camera' && limit > clock.now();
  return {
    open: () => setAsking({error: null}),
    sheet: asking && {
      initial: wallTimeOf((behind && latest) || shot),
      latest: wallTimeOf({takenAt: limit, utcOffsetMin: clock.offsetAt(limit)}),
      error: asking.error,
      onClose: () => setAsking(null),
      onSave(time) {
        try {
          const dated = chosenDate({...clock, now: () => limit}, time, shot);
          replaceShot({...shot, ...dated, dateSource: 'manual'});
          setAsking(null);
        } catch (error) {
          setAsking({error: describeError(error)});
        }
      },
    },
  };
}
