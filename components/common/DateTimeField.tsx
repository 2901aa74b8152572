import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {Platform, View} from 'react-native';

import {useScheme} from '@/hooks/common/usePalette';
import type {DateTimeFieldProps} from '@/types/views';
import {clockText, dateText} from '@/utils/dateText';
import {localDateOf, localWallTime} from '@/utils/localTime';

import Tap from './Tap';
import Txt from './Txt';
import {useLatestTime} from './useLatestTime';

export default function DateTimeField({
  label,
  mode,
  value,
  latest: limit,
  onChange,
}: DateTimeFieldProps): ReactElement {
  const scheme = useScheme();
  const latest = useLatestTime(limit ?? value);
  const picker = {
    value: localDateOf(value),
    maximumDate: mode === 'datetime' ? localDateOf(latest) : undefined,
    onValueChange: (_: unknown, date: Date) => onChange(localWallTime(date)),
  };
  // Android has one dialog for the date and another for the time.
  const dialog = (part: 'date' | 'time', text: string): ReactElement => (
    <Tap
      aria-label={`${label}, ${text}`}
      onPress={() => DateTimePickerAndroid.open({...picker, mode: part})}
      className="justify-center rounded-[14px] border border-rule bg-card px-4"
    >
      <Txt>{text}</Txt>
    </Tap>
  );

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Txt>{label}</Txt>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...picker}
          mode={mode}
          themeVariant={scheme}
          accessibilityLabel={label}
        />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {mode === 'datetime' && dialog('date', dateText(value))}
          {dialog('time', clockText(value))}
        </View>
      )}
    </View>
  );
}
