import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Page from '@/components/common/Page';
import About from '@/components/settings/About';
import SettingsRow from '@/components/settings/SettingsRow';
import {goBack} from '@/hooks/navigation';
import {usePremiumStore} from '@/store/premiumStore';

export default function SettingsScreen(): ReactElement {
  const premium = usePremiumStore(state => state.premium);
  return (
    <Page title="Settings" onBack={goBack}>
      <View className="-mx-6 w-[70%] gap-6 border-r border-ink pl-6 pr-4">
        <SettingsRow
          label="Premium"
          detail={premium ? 'Active' : 'Not active: you are on the free plan'}
          onPress={() => router.navigate('/paywall')}
        />
      </View>
      <About />
    </Page>
  );
}
