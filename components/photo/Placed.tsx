import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {placeThrough, windowOn} from '@/rules/photo/geometry';
import type {Rect, Size} from '@/types/geometry';
import type {Photo} from '@/types/records';

type Props = {
  photo: Pick<Photo, 'width' | 'height' | 'transform'>;
  frame: Size;
  /** The part of the series' plane that the frame shows. By default, the photo's own. */
  window?: Rect;
  children: ReactNode;
};

/** A box of the photo's own shape, where the photo lies in the parent frame. */
export default function Placed({
  photo,
  frame,
  window = windowOn([photo]),
  children,
}: Props): ReactElement {
  const {x, y, width, height, rotation} = placeThrough(photo, window, frame);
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
