import {type ReactNode, useDeferredValue} from 'react';
import {View, type ViewStyle} from 'react-native';

type Props = {
  children: ReactNode;
  /** Held for the children until they come. */ room?: ViewStyle;
};

/** Draws its children just after the rest of a new screen, without holding up the thread. */
export default function Deferred({children, room}: Props): ReactNode {
  return useDeferredValue(true, false) ? children : <View style={room} />;
}
