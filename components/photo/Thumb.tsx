import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import type {Photo} from '@/types/records';

import PhotoImage from './PhotoImage';

type Props = {
  photo: Photo | null;
  className: string;
  /** Width over height, from `tileShape`. */
  shape?: number;
};

export default function Thumb({photo, className, shape}: Props): ReactElement {
  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-[10px] bg-tint ${className}`}
      style={{aspectRatio: shape}}
    >
      {photo ? (
        <PhotoImage photo={photo} size="thumb" contentFit="cover" />
      ) : (
        <Icon name="camera-outline" size={26} />
      )}
    </View>
  );
}
