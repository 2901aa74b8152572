import {useState} from 'react';

import type {WallTime} from '@/types/time';
import {localWallTime} from '@/utils/localTime';
import {wallMs} from '@/utils/wallTime';

/** A picker stops at now, unless it opened on a later time from further east. */
export function useLatestTime(value: WallTime): WallTime {
  const [opened] = useState(value);
  const now = localWallTime(new Date());
  return wallMs(opened) > wallMs(now) ? opened : now;
}
