import {StatusBar} from 'expo-status-bar';
import {type ReactElement, useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import Segments from '@/components/common/Segments';
import ToastSlot from '@/components/common/ToastSlot';
import TopBar from '@/components/common/TopBar';
import type {ComparisonControls} from '@/hooks/compare/useComparison';
import {useStageState} from '@/hooks/compare/useStageGestures';
import {pairLabels} from '@/rules/compare/comparison';
import type {CompareChoice} from '@/types/compare';
import type {Photo, ProjectSummary} from '@/types/records';

import CompareFooter from './CompareFooter';
import FullScreen from './FullScreen';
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

/** Under this, the strip opens only on request and the picture has its room. */
const ROOMY_PT = {upright: 760, sideways: 480};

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
  const state = useStageState();
  const [full, setFull] = useState(false);

  const stage = (
    <Stage
      photos={photos}
      labels={pairLabels(photos, first, labelStyle)}
      mode={mode}
      state={state}
      full={full}
      onFull={setFull}
    />
  );
  const picture = (
    <View className="min-h-[140px] flex-1">
      {!full && stage}
      <ToastSlot />
    </View>
  );
  const modes = (
    <Segments
      label="Mode"
      options={MODES}
      value={mode}
      onChange={next => controls.restyle({mode: next})}
    />
  );
  // Large text needs the whole width for the three names.
  const top =
    fontScale > 1.2 ? (
      <View className="pb-1">
        <TopBar onBack={onBack} />
        <View className="px-1">{modes}</View>
      </View>
    ) : (
      <View className="w-full max-w-[560px] flex-row items-center self-center py-1 pr-2">
        <IconButton label="Back" icon="chevron-back" onPress={onBack} />
        <View className="flex-1">{modes}</View>
      </View>
    );

  return (
    <View className={`flex-1 ${sideways ? 'flex-row' : ''}`}>
      {!sideways && top}
      {!sideways && picture}
      <View
        className={
          sideways ? 'w-[330px]' : 'w-full max-w-[560px] shrink self-center'
        }
      >
        {sideways && top}
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName="grow justify-center"
        >
          <PairPicker
            project={project}
            first={first}
            choice={choice}
            roomy={
              height / fontScale >= ROOMY_PT[sideways ? 'sideways' : 'upright']
            }
            onMove={controls.move}
          />
        </ScrollView>
        <CompareFooter
          project={project}
          first={first}
          choice={choice}
          onLabelStyle={next => controls.restyle({labelStyle: next})}
        />
      </View>
      {sideways && picture}
      {full && (
        <FullScreen
          label="Comparison, full screen"
          scheme="dark"
          onClose={() => setFull(false)}
        >
          <StatusBar hidden />
          {stage}
        </FullScreen>
      )}
    </View>
  );
}
