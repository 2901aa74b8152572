import type {ImageProps} from 'expo-image';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import ReadFailure from '@/components/common/ReadFailure';
import {type PhotoSize, usePhotoUri} from '@/hooks/photo/usePhotoUri';
import type {Photo} from '@/types/records';

import Picture from './Picture';
import Turned from './Turned';

type Props = Pick<ImageProps, 'contentFit' | 'onDisplay' | 'onError'> & {
  photo: Photo;
  size: PhotoSize;
  /** It lies over another size of the same photo, which reports any failure. */
  quiet?: boolean;
};

/** Fills its parent, upright. An original needs a parent of the photo's own shape. */
export default function PhotoImage({
  photo,
  size,
  quiet,
  ...rest
}: Props): ReactElement | null {
  const {value: uri, error, retry} = usePhotoUri(photo, size);
  if (error && quiet) return null;
  if (error && size !== 'thumb') {
    return (
      <View className="absolute inset-0 justify-center bg-card p-4">
        <ReadFailure lead="This photo cannot be shown." read={{error, retry}} />
      </View>
    );
  }
  // A thumbnail is inside a button, and is read again when it next comes into view.
  if (error) {
    return (
      <View
        accessible
        role="img"
        aria-label="This photo cannot be shown"
        className="flex-1 items-center justify-center"
      >
        <Icon name="warning-outline" />
      </View>
    );
  }
  if (!uri) return null;
  const picture = <Picture uri={uri} {...rest} />;
  return size === 'original' ? (
    <Turned photo={photo}>{picture}</Turned>
  ) : (
    picture
  );
}
