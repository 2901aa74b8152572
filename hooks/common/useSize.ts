import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import type {Size} from '@/types/geometry';

/** A view's size, and the `onLayout` that measures it. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const measure = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    // In a browser, a screen that is covered by the next measures as empty.
    if (width === 0) return;
    setSize(old =>
      old?.width === width && old.height === height ? old : {width, height},
    );
  }, []);
  return [size, measure];
}
