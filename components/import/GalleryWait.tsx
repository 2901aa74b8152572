import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import Spinner from '@/components/common/Spinner';
import Txt from '@/components/common/Txt';
import {grouped} from '@/utils/text';

type Props = {fetched: number; onCancel(): void};

/** The picker says nothing of how many are to come, so there is no bar. */
export default function GalleryWait({fetched, onCancel}: Props): ReactElement {
  return (
    <View className="gap-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Txt className="shrink">Getting your photos from the gallery</Txt>
        {fetched > 0 && <Txt kind="label">{grouped(fetched)} so far</Txt>}
      </View>
      <Spinner label="Waiting for the gallery" />
      <Notice text="Photos that are in the cloud are downloaded first, which can take a while. Keep the app open." />
      <Button kind="second" label="Cancel" onPress={onCancel} />
    </View>
  );
}
