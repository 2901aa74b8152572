import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import SeriesFailure from '@/components/photo/SeriesFailure';
import type {Move} from '@/hooks/compare/useComparison';
import {picked, stepped, swapped} from '@/rules/compare/comparison';
import {tileShape} from '@/rules/photo/tiles';
import type {CompareChoice, Side} from '@/types/compare';
import type {Photo, ProjectSummary} from '@/types/records';

import PhotoStrip from './PhotoStrip';
import SeriesRuler from './SeriesRuler';

type Props = {
  project: ProjectSummary;
  first: Photo;
  choice: CompareChoice;
  side: Side;
  onMove(to: Move): void;
};

/** Past this, the strip is too long to cross with a few swipes. */
const LONG_SERIES_PHOTOS = 30;

/** The strip, its arrows and, for a long series, its ruler. All change one side. */
export default function SidePicker({
  project,
  first,
  choice,
  side,
  onMove,
}: Props): ReactElement {
  const {places, labelStyle} = choice;
  const count = project.photoCount;
  const [passing, setPassing] = useState<number | null>(null);
  const pick = (place: number): void => onMove(now => picked(now, side, place));

  const arrow = (step: 1 | -1): ReactElement => (
    <IconButton
      label={step < 0 ? 'Previous photo' : 'Next photo'}
      icon={step < 0 ? 'chevron-back' : 'chevron-forward'}
      disabled={!stepped(places, side, step, count)}
      onPress={() => onMove(now => stepped(now, side, step, count))}
    />
  );

  return (
    <View className="pt-1">
      <SeriesFailure projectId={project.id} />
      <View className="flex-row">
        {arrow(-1)}
        <PhotoStrip
          first={first}
          count={count}
          shape={tileShape(project)}
          labelStyle={labelStyle}
          places={places}
          current={passing ?? places[side]}
          onPick={pick}
        />
        {arrow(1)}
      </View>
      {count > LONG_SERIES_PHOTOS && (
        <SeriesRuler
          count={count}
          place={passing ?? places[side]}
          other={swapped(places)[side]}
          onPass={setPassing}
          onPick={pick}
        />
      )}
    </View>
  );
}
