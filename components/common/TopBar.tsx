import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import IconButton from './IconButton';
import {noteTap} from './secondTaps';

type Props = {onBack(): void; children?: ReactNode};

export default function TopBar({onBack, children}: Props): ReactElement {
  return (
    <View className="min-h-[52px] flex-row items-center justify-between gap-1 px-2">
      <IconButton
        label="Back"
        icon="chevron-back"
        onPress={() => {
          // People tap Back several times on purpose, so its spot is never shielded.
          noteTap();
          onBack();
        }}
      />
      {children}
    </View>
  );
}
