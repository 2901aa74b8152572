import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon, {type IconName} from '@/components/common/Icon';
import Tap from '@/components/common/Tap';

type Props = {label: string; icon: IconName; once?: boolean; onPress(): void};

/** A small disc over the picture, in a full-size target. */
export default function StageButton({
  label,
  icon,
  once,
  onPress,
}: Props): ReactElement {
  return (
    <Tap
      once={once}
      aria-label={label}
      onPress={onPress}
      className="items-center justify-center"
    >
      <View className="h-8 w-8 items-center justify-center rounded-full bg-card opacity-90">
        <Icon name={icon} size={16} tone="ink" />
      </View>
    </Tap>
  );
}
