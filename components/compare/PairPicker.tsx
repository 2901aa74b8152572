import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import Slider from '@/components/common/Slider';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import SeriesFailure from '@/components/photo/SeriesFailure';
import type {Move} from '@/hooks/compare/useComparison';
import {picked, stepped, swapped} from '@/rules/compare/comparison';
import {wallTimeOf} from '@/rules/photo/days';
import type {CompareChoice, Pair, Side} from '@/types/compare';
import type {Photo} from '@/types/records';
import {dateText} from '@/utils/dateText';

import PhotoStrip from './PhotoStrip';

type Props = {
  first: Photo;
  count: number;
  choice: CompareChoice;
  labels: Pair<string>;
  onMove(to: Move): void;
};

const SIDE_NAMES = {a: 'First photo', b: 'Second photo'};

/** Past this, the strip is too long to cross with a few swipes. */
const LONG_SERIES_PHOTOS = 30;

/** The strip, its arrows and its slider change whichever side is chosen. */
export default function PairPicker({
  first,
  count,
  choice: {photos, places},
  labels,
  onMove,
}: Props): ReactElement {
  const [side, setSide] = useState<Side>('b');
  const pick = (place: number): void => onMove(now => picked(now, side, place));

  const sideCard = (each: Side): ReactElement => {
    const date = dateText(wallTimeOf(photos[each]));
    return (
      <Tap
        role="radio"
        aria-label={`${SIDE_NAMES[each]}: ${labels[each]}, ${date}`}
        aria-checked={each === side}
        onPress={() => setSide(each)}
        className={`flex-1 items-center rounded-[14px] border-2 bg-card px-2 py-1 ${each === side ? 'border-link' : 'border-transparent'}`}
      >
        <Txt kind="label">{labels[each]}</Txt>
        <Txt kind="hint" tone="quiet" className="text-center">
          {date}
        </Txt>
      </Tap>
    );
  };
  const arrow = (step: 1 | -1): ReactElement => (
    <IconButton
      label={step < 0 ? 'Previous photo' : 'Next photo'}
      icon={step < 0 ? 'chevron-back' : 'chevron-forward'}
      disabled={!stepped(places, side, step, count)}
      onPress={() => onMove(now => stepped(now, side, step, count))}
    />
  );

  return (
    <View>
      <View
        role="radiogroup"
        aria-label="Photo to change"
        className="flex-row gap-1 px-4 pb-2"
      >
        {sideCard('a')}
        <IconButton
          label="Swap photos"
          icon="swap-horizontal"
          onPress={() => onMove(swapped)}
        />
        {sideCard('b')}
      </View>
      <SeriesFailure projectId={first.projectId} />
      <View className="flex-row px-1">
        {arrow(-1)}
        <PhotoStrip
          first={first}
          count={count}
          places={places}
          side={side}
          onPick={pick}
        />
        {arrow(1)}
      </View>
      {count > LONG_SERIES_PHOTOS && (
        <View className="px-4">
          <Slider
            label="Place in the series"
            value={places[side] + 1}
            range={{min: 1, max: count, step: 1}}
            onChange={value => pick(value - 1)}
          />
        </View>
      )}
    </View>
  );
}
