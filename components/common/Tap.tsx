import type {ReactElement} from 'react';
import {Pressable, type PressableProps} from 'react-native';

type Props = Omit<PressableProps, 'onPress'> & {onPress(): void};

/** Anything that can be pressed: a role, a 44-point target and a pressed state. */
export default function Tap({
  role = 'button',
  className = '',
  disabled,
  onPress,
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
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...keys}
      {...rest}
    />
  );
}
