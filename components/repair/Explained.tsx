import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import Txt from '@/components/common/Txt';

type Props = {text: string; children: ReactNode};

/** A button over a line that says what it does. */
export default function Explained({text, children}: Props): ReactElement {
  return (
    <View className="gap-2">
      {children}
      <Txt kind="detail" tone="quiet" className="px-2 text-center">
        {text}
      </Txt>
    </View>
  );
}
