import {File} from 'expo-file-system';
import {Platform, type View} from 'react-native';

import {placeFor} from '@/services/files/phoneFiles';
import type {Size} from '@/types/geometry';

/** Writes a PNG of a view that is laid out to cover exactly `pixels`. */
export async function captureView(
  view: View,
  {width, height}: Size,
  path: string,
): Promise<void> {
  const {captureRef} = await import('react-native-view-shot');
  const ios = Platform.OS === 'ios';
  // iOS would take the size as points, and its default way of drawing leaves a
  // view that is larger than the screen blank.
  const result = await captureRef(view, {
    format: 'png',
    result: 'tmpfile',
    ...(ios ? {useRenderInContext: true} : {width, height}),
  });
  // iOS answers with a bare path.
  await new File(ios ? `file://${result}` : result).move(placeFor(path));
}
