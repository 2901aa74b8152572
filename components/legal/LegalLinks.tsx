import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import LEGAL from '@/constants/legal.json';

export default function LegalLinks(): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-6">
      {(['privacy', 'terms'] as const).map(name => (
        <Tap
          key={name}
          aria-label={LEGAL[name].title}
          className="justify-center"
          onPress={() => router.navigate(`/${name}`)}
        >
          <Txt kind="detail" tone="link" className="underline">
            {LEGAL[name].title}
          </Txt>
        </Tap>
      ))}
    </View>
  );
}
