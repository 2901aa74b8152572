import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';

type Props = {label: string; detail: string; onPress(): void};

export default function SettingsRow({
  label,
  detail,
  onPress,
}: Props): ReactElement {
  return (
    <Tap
      once
      aria-label={label}
      accessibilityHint={detail}
      onPress={onPress}
      className="flex-row items-center gap-3 border-t border-rule py-3"
    >
      <View className="flex-1">
        <Txt>{label}</Txt>
        <Txt kind="hint" tone="quiet">
          {detail}
        </Txt>
      </View>
      <Icon name="chevron-forward" size={16} />
    </Tap>
  );
}
