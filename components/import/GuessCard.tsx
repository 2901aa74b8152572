import type {ReactElement} from 'react';
import {View} from 'react-native';

import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import {wallTimeOf} from '@/rules/photo/days';
import type {DateOrigin, ReviewItem} from '@/types/import';
import {dateText, dateTimeText} from '@/utils/dateText';

import ReviewThumb from './ReviewThumb';

type Props = {held: ReviewItem; onEdit(held: ReviewItem): void};

const ORIGINS: Record<DateOrigin, string> = {
  capture: 'From the camera',
  name: 'From the file’s name',
  nameDay: 'From the file’s name',
  metadata: 'From when it was last edited',
  file: 'From the file’s own date',
  now: 'No date found, so it is dated now',
  chosen: 'Set by you',
};

export default function GuessCard({held, onEdit}: Props): ReactElement {
  const {file, date} = held;
  const format = date.origin === 'nameDay' ? dateText : dateTimeText;
  const when = format(wallTimeOf(date));
  return (
    <Tap
      aria-label={`Set date, ${file.name}, ${when}, ${ORIGINS[date.origin]}`}
      onPress={() => onEdit(held)}
      className="flex-row items-center gap-2.5 rounded-[14px] bg-card px-4 py-3.5"
    >
      <View className="flex-1 gap-0.5">
        <Txt kind="label">{when}</Txt>
        <Txt kind="detail" tone={date.origin === 'now' ? 'danger' : 'quiet'}>
          {ORIGINS[date.origin]}
        </Txt>
        <Txt kind="hint" tone="quiet" numberOfLines={1}>
          {file.name}
        </Txt>
        <Txt kind="label" tone="link">
          Set date
        </Txt>
      </View>
      <ReviewThumb of={held} className="h-20 w-20" />
    </Tap>
  );
}
