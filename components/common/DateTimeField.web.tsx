import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useScheme} from '@/hooks/common/usePalette';
import type {WallTime} from '@/types/time';
import type {DateTimeFieldProps} from '@/types/views';
import {asWallTime, wallMs} from '@/utils/wallTime';

import Txt from './Txt';
import {useLatestTime} from './useLatestTime';

const minutesOf = (time: WallTime): string =>
  Number.isNaN(time) ? '' : new Date(wallMs(time)).toISOString().slice(0, 16);

export default function DateTimeField({
  label,
  mode,
  value,
  latest: limit,
  onChange,
}: DateTimeFieldProps): ReactElement {
  const timeOnly = mode === 'time';
  const latest = useLatestTime(limit ?? value);
  const text = minutesOf(value);
  const day = timeOnly ? text.slice(0, 11) || '2000-01-01T' : '';
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Txt>{label}</Txt>
      <input
        aria-label={label}
        type={timeOnly ? 'time' : 'datetime-local'}
        max={timeOnly ? undefined : minutesOf(latest)}
        value={timeOnly ? text.slice(11) : text}
        onChange={({target}) =>
          onChange(
            asWallTime(
              target.value ? Date.parse(`${day}${target.value}Z`) : NaN,
            ),
          )
        }
        className="min-h-11 max-w-full rounded-[14px] border border-rule bg-card px-4 font-inter text-[16px] text-ink"
        style={{colorScheme: useScheme()}}
      />
    </View>
  );
}
