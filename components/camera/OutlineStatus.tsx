import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';

import PhotoTag from '@/components/photo/PhotoTag';
import type {Read} from '@/hooks/common/useRead';
import {showToast} from '@/store/toastStore';

type Props = {outline: Read<string>};

/** Stands in for an outline that is not there yet: says that it is coming, or why not. */
export default function OutlineStatus({
  outline: {error, retry},
}: Props): ReactElement | null {
  const report = useEffectEvent(() =>
    showToast({
      role: 'alert',
      text: `The outline could not be drawn. ${error}`,
      actions: [{label: 'Retry', run: retry}],
    }),
  );

  useEffect(() => {
    if (error) report();
  }, [error]);

  return !error ? (
    <View aria-live="polite" className="absolute left-2 top-2">
      <PhotoTag text="Drawing the outline…" />
    </View>
  ) : null;
}
