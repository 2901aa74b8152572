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
    <View>
      <Tap
        aria-label={label}
        onPress={onPress}
        className="flex-row items-center justify-between gap-2"
      >
        <Txt className="shrink">{label}</Txt>
        <Icon name="chevron-forward" size={16} />
      </Tap>
      <Txt kind="hint" tone="quiet">
        {detail}
      </Txt>
    </View>
  );
}
