import {router} from 'expo-router';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import BackupStatus from '@/components/backup/BackupStatus';
import Button from '@/components/common/Button';
import FooterBar from '@/components/common/FooterBar';
import Ground from '@/components/common/Ground';
import IconButton from '@/components/common/IconButton';
import {useAllowance} from '@/hooks/paywall/useAllowance';
import {usePremiumGate} from '@/hooks/paywall/usePremiumGate';
import {selectActiveCount, useJournalStore} from '@/store/journalStore';
import type {Project} from '@/types/records';

import FolderTab from './FolderTab';

type Props = {
  tab: Project['status'];
  onTab(tab: Project['status']): void;
  children: ReactNode;
};

export default function HomeFrame({tab, onTab, children}: Props): ReactElement {
  const active = useJournalStore(selectActiveCount);
  const limit = useAllowance().activeProjects;
  const gate = usePremiumGate();
  return (
    <Ground>
      <View className="min-h-[52px] flex-row items-center justify-end px-3">
        <View className="flex-1 items-start pl-1">
          <BackupStatus />
        </View>
        <IconButton
          label="Settings"
          icon="menu-outline"
          onPress={() => router.navigate('/settings')}
        />
      </View>
      <View role="tablist" className="flex-row">
        <FolderTab
          label="Projects"
          className="bg-card"
          selected={tab === 'active'}
          onPress={() => onTab('active')}
        />
        <FolderTab
          label="Memories"
          className="bg-folder"
          selected={tab === 'memory'}
          onPress={() => onTab('memory')}
        />
      </View>
      <View
        className={`z-10 flex-1 ${tab === 'active' ? 'bg-card' : 'bg-folder'}`}
      >
        {children}
      </View>
      <FooterBar
        label="Active projects"
        figure={limit === Infinity ? `${active}` : `${active} of ${limit}`}
      >
        <Button
          kind="pill"
          label="New project"
          onPress={() =>
            gate('projects', () => router.navigate('/project/new'))
          }
        />
      </FooterBar>
    </Ground>
  );
}
