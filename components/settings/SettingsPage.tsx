import {router} from 'expo-router';
import type {ReactElement} from 'react';

import BackupRows from '@/components/backup/BackupRows';
import Page from '@/components/common/Page';
import {goBack} from '@/hooks/common/navigation';
import {usePlanSummary} from '@/hooks/paywall/usePlanSummary';

import About from './About';
import PremiumSwitches from './PremiumSwitches';
import SettingsCard from './SettingsCard';
import SettingsRow from './SettingsRow';

export default function SettingsPage(): ReactElement {
  const plan = usePlanSummary();
  return (
    <Page title="Settings" onBack={goBack}>
      <SettingsCard title="Your photos">
        <BackupRows />
      </SettingsCard>
      <SettingsCard title="Your plan">
        <SettingsRow
          label="Premium"
          detail={
            plan
              ? `${plan.name}. ${plan.standing}`
              : 'Not active: you are on the free plan'
          }
          onPress={() => router.navigate('/paywall')}
        />
      </SettingsCard>
      <PremiumSwitches />
      <About />
    </Page>
  );
}
