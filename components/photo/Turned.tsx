import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import type {Photo} from '@/types/records';

type Props = {
  photo: Pick<Photo, 'width' | 'height' | 'quarterTurns'>;
  /** Lays the picture out this many times larger, then scales it back. */
  oversize?: number;
  children: ReactNode;
};

/** Gives an original its quarter turns, inside a parent of its shape. Copies have them already. */
export default function Turned({
  photo: {width, height, quarterTurns},
  oversize = 1,
  children,
}: Props): ReactElement {
  const stretch = quarterTurns % 2 ? height / width : 1;
  const across = 100 * oversize * stretch;
  const down = (100 * oversize) / stretch;
  return (
    <View
      className="absolute"
      style={{
        left: `${50 - across / 2}%`,
        top: `${50 - down / 2}%`,
        width: `${across}%`,
        height: `${down}%`,
        transform: [{rotate: `${quarterTurns * 90}deg`}, {scale: 1 / oversize}],
      }}
    >
      {children}
    </View>
  );
}
