import type {ReactElement} from 'react';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';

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
  const share = useAnimatedStyle(() => ({
    flexGrow: withSpring(selected ? 52 : 48),
  }));
  return (
    <Animated.View style={[{flexBasis: 0, zIndex: Number(selected)}, share]}>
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
