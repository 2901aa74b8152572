import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {useLowScreen} from './useLowScreen';

type Props = {children: ReactNode};

/** A footer's buttons, the main one first. On a low screen they share a row, with that one at the right. */
export default function ButtonStack({children}: Props): ReactElement {
  const low = useLowScreen();
  return (
    <View className={`gap-2 ${low ? 'flex-row-reverse' : ''}`}>
      {Children.map(
        children,
        child => child && <View className={low ? 'flex-1' : ''}>{child}</View>,
      )}
    </View>
  );
}
