import {type ReactElement, useEffect} from 'react';
import {View} from 'react-native';

import Picture from '@/components/photo/Picture';
import {useOutline} from '@/hooks/useOutline';
import {showToast} from '@/store/toastStore';
import type {Photo} from '@/types/records';

type Props = {photo: Photo};

export default function GhostOutline({photo}: Props): ReactElement | null {
  const {value: uri, error} = useOutline(photo);
  useEffect(() => {
    if (error)
      showToast({
        role: 'alert',
        text: `The outline could not be drawn. ${error}`,
      });
  }, [error]);
  return uri ? (
    <View testID="guide-outline" className="absolute inset-0">
      <Picture uri={uri} />
    </View>
  ) : null;
}
