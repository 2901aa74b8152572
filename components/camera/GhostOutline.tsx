import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';

import Picture from '@/components/photo/Picture';
import {useOutline} from '@/hooks/camera/useOutline';
import {showToast} from '@/store/toastStore';
import type {Photo} from '@/types/records';

type Props = {photo: Photo};

export default function GhostOutline({photo}: Props): ReactElement | null {
  const {value: uri, error, retry} = useOutline(photo);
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
  return uri ? (
    <View testID="guide-outline" className="absolute inset-0">
      <Picture uri={uri} />
    </View>
  ) : null;
}
