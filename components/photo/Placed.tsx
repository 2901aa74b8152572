import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {type Framing, placePhoto} from '@/rules/photo/geometry';
import type {Size} from '@/types/geometry';
import type {Photo} from '@/types/records';

type Props = {
  photo: Pick<Photo, 'width' | 'height' | 'transform'>;
  frame: Size;
  framing?: Framing;
  children: ReactNode;
};

/** A box of the photo's own shape, where the photo lies in the parent frame. */
export default function Placed({
  photo,
  frame,
  framing,
  children,
}: Props): ReactElement {
  const {x, y, width, height, rotation} = placePhoto(photo, frame, framing);
  return (
    <View
      className="absolute"
      style={{
        left: x,
        top: y,
        width,
        height,
        transform: [{rotate: `${rotation}deg`}],
      }}
    >
      {children}
    </View>
  );
}
