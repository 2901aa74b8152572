import type {ReactElement} from 'react';
import {View} from 'react-native';

import Choices from '@/components/common/Choices';
import Txt from '@/components/common/Txt';
import {wallTimeOf} from '@/rules/photo/days';
import type {Duplicate, ReviewItem} from '@/types/import';
import {dateTimeText} from '@/utils/dateText';

import ReviewThumb from './ReviewThumb';

type Props = {
  held: ReviewItem;
  duplicate: Duplicate;
  onKeep(keep: boolean): void;
};

const DECISIONS = [
  [true, 'Keep'],
  [false, 'Skip'],
] as const;

export default function DuplicateCard({
  held,
  duplicate: {match},
  onKeep,
}: Props): ReactElement {
  const {file, date, keep} = held;
  const sides = [
    [held, 'New'],
    [match, 'photo' in match ? 'In the project' : 'Also picked'],
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-3 rounded-[14px] bg-card p-2.5">
      <View className="flex-row gap-1.5">
        {sides.map(([of, caption]) => (
          <View key={caption} className="w-[84px] gap-1">
            <ReviewThumb
              of={of}
              className={`w-full ${of === held && !keep ? 'opacity-30' : ''}`}
            />
            <Txt kind="hint" tone="quiet" maxFontSizeMultiplier={1.3}>
              {caption}
            </Txt>
          </View>
        ))}
      </View>
      <View className="grow basis-32 justify-between gap-1">
        <View className="gap-0.5">
          <Txt kind="label">{dateTimeText(wallTimeOf(date))}</Txt>
          <Txt kind="hint" tone="quiet" numberOfLines={2}>
            {file.name}
          </Txt>
        </View>
        <Choices
          spread
          label={file.name}
          options={DECISIONS}
          value={keep}
          onChange={onKeep}
        />
      </View>
    </View>
  );
}
