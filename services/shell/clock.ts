import type {Clock} from '@/types/services';
import {localDateOf, localOffsetMin} from '@/utils/localTime';

export const clock: Clock = {
  now: () => Date.now(),
  offsetAt: instant => localOffsetMin(new Date(instant)),
  instantOf: time => localDateOf(time).getTime(),
};
