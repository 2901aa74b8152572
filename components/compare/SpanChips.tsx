import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {type Move, useSpans} from '@/hooks/compare/useComparison';
import {earlierFirst} from '@/rules/compare/comparison';
import type {CompareChoice} from '@/types/compare';

import Chip from './Chip';

type Props = {choice: CompareChoice; count: number; onMove(to: Move): void};

/** Pairs that are one tap away: the whole series, and spans back from the later photo. */
export default function SpanChips({
  choice,
  count,
  onMove,
}: Props): ReactElement {
  const {places} = choice;
  const later = Math.max(places.a, places.b);
  const spans = useSpans(earlierFirst(choice).b) ?? [];
  const pairs = [
    {label: 'First and latest', a: 0, b: count - 1},
    ...spans
      .filter(({place}) => place < later)
      .map(({name, place}) => ({label: `1 ${name}`, a: place, b: later})),
  ];
  const current = pairs.find(({a, b}) => a === places.a && b === places.b);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="grow justify-center px-2"
    >
      <View role="radiogroup" aria-label="Span" className="flex-row gap-1">
        {pairs.map(({label, a, b}) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            on={label === current?.label}
            onPress={() => onMove(() => ({a, b}))}
          />
        ))}
      </View>
    </ScrollView>
  );
}
