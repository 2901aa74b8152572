import {useState} from 'react';
import {type LayoutChangeEvent, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {frameWithin} from '@/rules/camera/capture';
import {isLandscape} from '@/rules/photo/geometry';
import type {Size} from '@/types/geometry';

export const BAR_PT = 52;
const PANEL_BELOW = {width: 480, height: 176};
const PANEL_BESIDE_PT = 300;
/** The name, and two lines of the note. */
const CAPTION_PT = 56;

type Measure = (event: LayoutChangeEvent) => void;

export type StageLayout = {
  sideways: boolean;
  frame: Size;
  panel: Size;
  /** Whether the frame leaves room under it for the project's name and note. */
  hasBand: boolean;
  measureSpace: Measure;
  measurePanel: Measure;
};

/** A size that renders again only if it measures otherwise than expected. */
function useExpected(expected: Size): [Size, Measure] {
  const [measured, setMeasured] = useState<Size | null>(null);
  const size = measured ?? expected;
  return [
    size,
    ({nativeEvent: {layout}}) => {
      const {width, height} = layout;
      // In a browser, a screen that is covered by the next measures as empty.
      if (width > 0 && (width !== size.width || height !== size.height))
        setMeasured({width, height});
    },
  ];
}

/** Sizes are worked out ahead, so that the first picture drawn is already right. */
export function useStageLayout(landscape: boolean): StageLayout {
  const window = useWindowDimensions();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const sideways = isLandscape(window);
  const width = window.width - left - right;
  const height = window.height - top - bottom;
  const [space, measureSpace] = useExpected(
    sideways
      ? {width: width - PANEL_BESIDE_PT, height}
      : {width, height: height - BAR_PT - PANEL_BELOW.height},
  );
  const [panel, measurePanel] = useExpected(
    sideways
      ? {width: PANEL_BESIDE_PT, height}
      : {...PANEL_BELOW, width: Math.min(width, PANEL_BELOW.width)},
  );
  const frame = frameWithin(space, landscape);
  const band = sideways ? 0 : space.height - frame.height;
  const hasBand = band >= CAPTION_PT * window.fontScale;
  return {sideways, frame, panel, hasBand, measureSpace, measurePanel};
}
