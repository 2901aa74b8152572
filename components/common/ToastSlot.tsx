import {useIsFocused} from 'expo-router';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import {View} from 'react-native';

type Props = {
  /** Lies over the foot of its parent: a picture that taking room would resize. */
  floating?: boolean;
};

export const ToastContext = createContext<ReactNode>(null);

/** Where the screen in front shows a toast: above its fixed controls, and covering none. */
export default function ToastSlot({floating}: Props): ReactElement | null {
  const toast = useContext(ToastContext);
  if (!useIsFocused()) return null;
  return (
    <View
      pointerEvents="box-none"
      className={floating ? 'absolute inset-x-0 bottom-0' : ''}
    >
      {toast}
    </View>
  );
}
