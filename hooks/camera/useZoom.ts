import {useLayoutEffect, useState} from 'react';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';

import {tidyZoom} from '@/rules/camera/ghost';

export type Zoom = {
  value: number;
  /** Follows a pinch, without rendering. */
  live: SharedValue<number>;
  set(zoom: number): void;
};

/**
 * A crop of the preview and of the photo alike. expo-camera's own zoom is a
 * share of a maximum that it does not tell, so it would differ between phones.
 * It returns to `remembered` whenever `source` changes.
 */
export function useZoom(remembered: number, source: string): Zoom {
  const [own, setOwn] = useState<{source: string; zoom: number} | null>(null);
  if (own && own.source !== source) setOwn(null);
  const value = own?.zoom ?? remembered;
  const live = useSharedValue(value);
  useLayoutEffect(() => live.set(value), [live, value, own]);
  return {value, live, set: zoom => setOwn({source, zoom: tidyZoom(zoom)})};
}
