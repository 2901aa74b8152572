import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

type Props = {
  children: ReactNode;
  /** Uses a tablet's whole width. */ wide?: boolean;
};

/** A screen's background, with its content clear of the system's bars. */
export default function Ground({children, wide}: Props): ReactElement {
  const {top, bottom, left, right} = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-ground"
      style={{
        paddingTop: top,
        paddingBottom: bottom,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <View
        className={`w-full flex-1 self-center ${wide ? '' : 'max-w-[720px]'}`}
      >
        {children}
      </View>
    </View>
  );
}
