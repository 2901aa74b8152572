import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import IconButton from './IconButton';

type Props = {onBack(): void; children?: ReactNode};

export default function TopBar({onBack, children}: Props): ReactElement {
  return (
    <View className="min-h-[52px] flex-row items-center justify-between gap-1 px-2">
      <IconButton label="Back" icon="chevron-back" onPress={onBack} />
      {children}
    </View>
  );
}
