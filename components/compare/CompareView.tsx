import type {ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import Segments from '@/components/common/Segments';
import TopBar from '@/components/common/TopBar';
import Txt from '@/components/common/Txt';
import type {ComparisonControls} from '@/hooks/compare/useComparison';
import {photoLabel} from '@/rules/compare/comparison';
import type {CompareChoice} from '@/types/compare';
import type {Photo, ProjectSummary} from '@/types/records';

import CompareFooter from './CompareFooter';
import PairPicker from './PairPicker';
import Stage from './Stage';

type Props = {
  project: ProjectSummary;
  first: Photo;
  choice: CompareChoice;
  controls: ComparisonControls;
  onBack(): void;
};

const MODES = [
  ['slider', 'Slider'],
  ['sideBySide', 'Side by side'],
  ['fade', 'Fade'],
] as const;

const LABEL_STYLES = [
  ['days', 'Days'],
  ['weeks', 'Weeks'],
] as const;

export default function CompareView({
  project,
  first,
  choice,
  controls,
  onBack,
}: Props): ReactElement {
  const {photos, mode, labelStyle} = choice;
  const {width, height, fontScale} = useWindowDimensions();
  const sideways = width > height;
  const labels = {
    a: photoLabel(photos.a, first, labelStyle),
    b: photoLabel(photos.b, first, labelStyle),
  };
  const modes = (
    <View className="px-4 pt-1">
      <Segments
        label="Mode"
        options={MODES}
        value={mode}
        onChange={next => controls.restyle({mode: next})}
      />
    </View>
  );
  return (
    <>
      <TopBar onBack={onBack}>
        <Txt kind="figure" role="heading" numberOfLines={1} className="flex-1">
          Compare
        </Txt>
        <View className="mr-2" style={{width: 60 + 80 * fontScale}}>
          <Segments
            label="Labels"
            options={LABEL_STYLES}
            value={labelStyle}
            onChange={next => controls.restyle({labelStyle: next})}
          />
        </View>
      </TopBar>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName={`grow ${sideways ? 'flex-row' : ''}`}
      >
        {!sideways && modes}
        <Stage photos={photos} labels={labels} mode={mode} />
        <View className={`justify-center gap-2 ${sideways ? 'w-[340px]' : ''}`}>
          {sideways && modes}
          <PairPicker
            first={first}
            count={project.photoCount}
            choice={choice}
            labels={labels}
            onMove={controls.move}
          />
        </View>
      </ScrollView>
      <CompareFooter project={project} first={first} choice={choice} />
    </>
  );
}
