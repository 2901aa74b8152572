import type {ReactElement} from 'react';
import {View} from 'react-native';

import Choices from '@/components/common/Choices';
import Txt from '@/components/common/Txt';
import {wallTimeOf} from '@/rules/photo/days';
import type {ReviewItem} from '@/types/import';
import {dateTimeText} from '@/utils/dateText';

import ReviewThumb from './ReviewThumb';

type Props = {held: ReviewItem; onKeep(keep: boolean): void};

const DECISIONS = [
  [true, 'Keep'],
  [false, 'Skip'],
] as const;

export default function DuplicateCard({
  held,
  onKeep,
}: Props): ReactElement | null {
  const {file, date, duplicate, keep} = held;
  if (!duplicate) return null;
  const {kind, match} = duplicate;
  const sides = [
    [held, 'New'],
    [match, 'photo' in match ? 'In the project' : 'Also picked'],
  ] as const;
  return (
    <View className="gap-2.5 rounded-[14px] bg-card px-4 py-3.5">
      <View>
        <Txt kind="label" numberOfLines={2}>
          {file.name}
        </Txt>
        <Txt kind="detail" tone="quiet">
          {kind === 'sameFile'
            ? 'The very same file.'
            : `Same size and time: ${dateTimeText(wallTimeOf(date))}. It may be from a burst.`}
        </Txt>
      </View>
      <View className="flex-row gap-2.5">
        {sides.map(([of, caption]) => (
          <View key={caption} className="flex-1 gap-1">
            <ReviewThumb of={of} className="aspect-square w-full" />
            <Txt kind="hint" tone="quiet">
              {caption}
            </Txt>
          </View>
        ))}
      </View>
      <Choices
        spread
        label={file.name}
        options={DECISIONS}
        value={keep}
        onChange={onKeep}
      />
    </View>
  );
}
