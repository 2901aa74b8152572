import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import IconButton from '@/components/common/IconButton';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import type {Move} from '@/hooks/compare/useComparison';
import {photoLabel, swapped, timeBetween} from '@/rules/compare/comparison';
import {wallTimeOf} from '@/rules/photo/days';
import type {CompareChoice, Side} from '@/types/compare';
import type {Photo, ProjectSummary} from '@/types/records';
import {dateTimeText} from '@/utils/dateText';

import SidePicker from './SidePicker';
import SpanChips from './SpanChips';

type Props = {
  project: ProjectSummary;
  first: Photo;
  choice: CompareChoice;
  /** The strip is always open. Otherwise a side's card opens it, in place of the spans. */
  roomy: boolean;
  onMove(to: Move): void;
};

const SIDE_NAMES = {a: 'First photo', b: 'Second photo'};

export default function PairPicker({
  project,
  first,
  choice,
  roomy,
  onMove,
}: Props): ReactElement {
  const {photos, labelStyle} = choice;
  const [opened, setOpened] = useState<Side | null>(null);
  const side = opened ?? (roomy ? 'b' : null);

  const sideCard = (each: Side): ReactElement => {
    const label = photoLabel(photos[each], first, labelStyle);
    const date = dateTimeText(wallTimeOf(photos[each]));
    const active = each === side;
    return (
      <Tap
        role="radio"
        aria-label={`${SIDE_NAMES[each]}: ${label}, ${date}`}
        aria-checked={active}
        onPress={() => setOpened(active && !roomy ? null : each)}
        className={`flex-1 items-center justify-center rounded-[14px] border-2 bg-card py-0.5 ${active ? 'border-link' : 'border-transparent'}`}
      >
        <View className="flex-row items-center gap-1">
          <Txt
            maxFontSizeMultiplier={1.4}
            kind="label"
            className="shrink text-center"
          >
            {label}
          </Txt>
          {!roomy && (
            <Icon name={active ? 'chevron-up' : 'chevron-down'} size={14} />
          )}
        </View>
        <Txt
          maxFontSizeMultiplier={1.4}
          kind="hint"
          tone="quiet"
          className="text-center"
        >
          {date}
        </Txt>
      </Tap>
    );
  };

  return (
    <View>
      <Txt
        maxFontSizeMultiplier={1.4}
        kind="tag"
        tone="quiet"
        className="py-1 text-center"
      >
        {timeBetween(photos, labelStyle)} apart
      </Txt>
      <View
        role="radiogroup"
        aria-label="Photo to change"
        className="flex-row px-2"
      >
        {sideCard('a')}
        <IconButton
          label="Swap photos"
          icon="swap-horizontal"
          onPress={() => onMove(swapped)}
        />
        {sideCard('b')}
      </View>
      {(roomy || !side) && (
        <SpanChips choice={choice} count={project.photoCount} onMove={onMove} />
      )}
      {side && (
        <SidePicker
          project={project}
          first={first}
          choice={choice}
          side={side}
          onMove={onMove}
        />
      )}
    </View>
  );
}
