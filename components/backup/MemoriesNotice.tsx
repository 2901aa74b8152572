import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import {FREE_ACTIVE_PROJECTS} from '@/constants/limits';
import {useAction} from '@/hooks/common/useAction';
import {restorePurchases} from '@/hooks/paywall/usePaywall';
import {nameList} from '@/rules/backup/backupText';
import type {RestoreMode} from '@/types/backup';

type Props = {moving: Record<RestoreMode, string[]>};

export default function MemoriesNotice({moving}: Props): ReactElement | null {
  const purchases = useAction();
  const merge = nameList(moving.merge);
  const replace = nameList(moving.replace);
  if (!merge && !replace) return null;
  const names =
    merge === replace
      ? `Going to Memories: ${merge}.`
      : `Going to Memories with Merge: ${merge || 'none'}. With Replace: ${replace || 'none'}.`;
  return (
    <Notice
      text={`Every photo comes back, but the free plan keeps ${FREE_ACTIVE_PROJECTS} projects active. ${names}`}
    >
      <Button
        label="Restore purchases"
        kind="link"
        busy={purchases.busy}
        onPress={() => purchases.run(restorePurchases)}
      />
      <Notice alert text={purchases.error} />
    </Notice>
  );
}
