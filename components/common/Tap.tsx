import type {ReactElement} from 'react';
import {Pressable, type PressableProps} from 'react-native';

import {noteTap, shieldLastTap} from './secondTaps';

type Props = Omit<PressableProps, 'onPress'> & {
  onPress(): void;
  /** What it does is never wanted twice, so a second tap on the same spot is dropped. */
  once?: boolean;
};

/** Anything that can be pressed: a role, a 44-point target and a pressed state. */
export default function Tap({
  role = 'button',
  className = '',
  disabled,
  onPress,
  once,
  ...rest
}: Props): ReactElement {
  // Browsers give only buttons the space bar.
  const keys = role !== 'button' && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={event => {
        noteTap(event);
        if (once) shieldLastTap();
        onPress();
      }}
      className={`min-h-11 min-w-11 active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...keys}
      {...rest}
    />
  );
}
