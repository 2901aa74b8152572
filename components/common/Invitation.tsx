import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {useLowScreen} from './useLowScreen';

type Props = {picture: ReactNode; children: ReactNode};

/** Under this height the picture shrinks, so that the buttons stay in view. */
const SHORT_PT = 660;

/** An empty screen's picture, words and buttons. */
export default function Invitation({picture, children}: Props): ReactElement {
  const low = useLowScreen();
  const short = useWindowDimensions().height < SHORT_PT;
  return (
    <View
      className={`w-full grow justify-center self-center px-6 ${low ? 'flex-row items-center gap-6 py-2' : `max-w-[420px] ${short ? 'gap-2 py-2' : 'gap-6 py-6'}`}`}
    >
      <View className={short && !low ? '-my-6 scale-[0.7]' : ''}>
        {picture}
      </View>
      <View className={`${short ? 'gap-2' : 'gap-5'} ${low ? 'flex-1' : ''}`}>
        {children}
      </View>
    </View>
  );
}
