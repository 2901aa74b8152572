import type {ImageProps} from 'expo-image';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import {type PhotoSize, usePhotoUri} from '@/hooks/usePhotoUri';
import type {Photo} from '@/types/records';

import Picture from './Picture';

type Props = Pick<ImageProps, 'contentFit'> & {
  photo: Photo;
  size: PhotoSize;
};

export default function PhotoImage({
  photo,
  size,
  ...rest
}: Props): ReactElement | null {
  const {value: uri, error} = usePhotoUri(photo, size);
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
  return uri ? <Picture uri={uri} {...rest} /> : null;
}
