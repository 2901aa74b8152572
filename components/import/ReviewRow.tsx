import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Icon from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import type {Review} from '@/hooks/import/useImportReview';
import {wallTimeOf} from '@/rules/photo/days';
import type {DateOrigin, ReviewItem} from '@/types/import';
import {dateText, dateTimeText} from '@/utils/dateText';

import ReviewThumb from './ReviewThumb';

type Props = {held: ReviewItem; review: Review};

const ORIGINS: Record<DateOrigin, string> = {
  capture: 'From the camera',
  name: 'From the file’s name',
  nameDay: 'From the file’s name',
  metadata: 'From when it was last edited',
  file: 'From the file’s own date',
  now: 'No date found, so it is dated now',
  chosen: 'Set by you',
};

/** A photo with its date. A tap sets the date, or selects it. */
export default function ReviewRow({held, review}: Props): ReactElement {
  const {file, date, keep} = held;
  const format = date.origin === 'nameDay' ? dateText : dateTimeText;
  const when = format(wallTimeOf(date));
  const why = keep ? ORIGINS[date.origin] : 'Skipped';
  const selecting = review.selected !== null;
  const selected = review.isSelected(held);
  return (
    <View className="rounded-[14px] bg-card">
      <View className="flex-row">
        <Tap
          role={selecting ? 'checkbox' : 'button'}
          aria-checked={selecting ? selected : undefined}
          aria-label={`${selecting ? '' : 'Set date, '}${when}, ${why}, ${file.name}`}
          onPress={() =>
            selecting
              ? review.select([held], !selected)
              : review.editDates([held])
          }
          className="flex-1 flex-row items-center gap-3 py-2.5 pl-2.5"
        >
          <ReviewThumb
            of={held}
            className={`w-16 ${keep ? '' : 'opacity-30'}`}
          />
          <View className="flex-1 gap-0.5">
            <Txt
              kind="label"
              tone={keep && !selecting ? 'link' : keep ? 'ink' : 'quiet'}
            >
              {when}
            </Txt>
            <Txt
              kind="detail"
              tone={keep && date.origin === 'now' ? 'danger' : 'quiet'}
            >
              {why}
            </Txt>
            <Txt kind="hint" tone="quiet" numberOfLines={1}>
              {file.name}
            </Txt>
          </View>
          {selecting && (
            <View className="px-4">
              <Icon
                name={selected ? 'checkmark-circle' : 'ellipse-outline'}
                size={26}
                tone={selected ? 'link' : 'quiet'}
              />
            </View>
          )}
        </Tap>
        {!selecting && (
          <Tap
            aria-label={`${keep ? 'Skip' : 'Keep'} ${file.name}`}
            onPress={() => review.keep([held], !keep)}
            className="items-center justify-center px-3.5"
          >
            <Txt
              kind="label"
              tone={keep ? 'quiet' : 'link'}
              maxFontSizeMultiplier={1.3}
            >
              {keep ? 'Skip' : 'Keep'}
            </Txt>
          </Tap>
        )}
      </View>
      {date.swapped && keep && !selecting && (
        <Button
          kind="link"
          icon="swap-horizontal"
          label={`Or ${dateText(wallTimeOf(date.swapped))}`}
          onPress={() => review.swap([held])}
          className="border-t border-rule"
        />
      )}
    </View>
  );
}
