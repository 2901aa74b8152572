import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import Txt from './Txt';

type Props = {title: string; children: ReactNode};

export default function Group({title, children}: Props): ReactElement {
  return (
    <View className="gap-2">
      <Txt kind="action" role="heading" aria-level={2}>
        {title}
      </Txt>
      {children}
    </View>
  );
}
