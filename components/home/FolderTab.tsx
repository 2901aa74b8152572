import {type ReactElement, useEffect, useState} from 'react';
import {Animated} from 'react-native';

import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';

type Props = {
  label: string;
  selected: boolean;
  className: string;
  onPress(): void;
};

export default function FolderTab({
  label,
  selected,
  className,
  onPress,
}: Props): ReactElement {
  // React Native's own Animated, so that Home starts without Reanimated.
  const toValue = selected ? 52 : 48;
  const [flexGrow] = useState(() => new Animated.Value(toValue));
  useEffect(
    () => Animated.spring(flexGrow, {toValue, useNativeDriver: false}).start(),
    [flexGrow, toValue],
  );
  return (
    <Animated.View style={{flexBasis: 0, flexGrow, zIndex: Number(selected)}}>
      <Tap
        role="tab"
        aria-label={label}
        aria-selected={selected}
        onPress={onPress}
        className={`items-center justify-center rounded-t-[10px] shadow-tab ${className}`}
      >
        <Txt
          kind={selected ? 'label' : 'detail'}
          tone={selected ? 'ink' : 'quiet'}
        >
          {label}
        </Txt>
      </Tap>
    </Animated.View>
  );
}
