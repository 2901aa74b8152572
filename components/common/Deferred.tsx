import {type ReactNode, startTransition, useEffect, useState} from 'react';
import {View, type ViewStyle} from 'react-native';

type Props = {
  children: ReactNode;
  /** Held for the children until they come. */
  room?: ViewStyle;
};

/** A camera's first frame needs the thread for about two frames. */
const AFTER_MS = 33;

/** Draws its children just after the rest of a new screen, without holding up the thread. */
export default function Deferred({children, room}: Props): ReactNode {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setDue(true)),
      AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return due ? children : <View style={room} />;
}
