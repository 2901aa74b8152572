import {router} from 'expo-router';
import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import {useAllowance} from '@/hooks/paywall/useAllowance';
import {selectActiveCount, useJournalStore} from '@/store/journalStore';

/** Explains Home's "6 of 2" after a lapse. It draws nothing within the limit. */
export default function OverLimitNotice(): ReactElement | null {
  const active = useJournalStore(selectActiveCount);
  const limit = useAllowance().activeProjects;
  if (active <= limit) return null;
  return (
    <Notice
      text={`Premium has ended, and all ${active} projects keep working. The free plan has room for ${limit}, so a new one needs Premium, or ${active - limit + 1} moved to Memories.`}
    >
      <Button
        kind="link"
        label="See your options"
        onPress={() =>
          router.navigate({pathname: '/paywall', params: {feature: 'projects'}})
        }
      />
    </Notice>
  );
}
