import type {ReactElement} from 'react';

import Notice from '@/components/common/Notice';
import RestorePurchases from '@/components/paywall/RestorePurchases';
import {FREE_ACTIVE_PROJECTS} from '@/constants/limits';
import {nameList} from '@/rules/backup/backupText';
import type {RestoreMode} from '@/types/backup';

type Props = {moving: Record<RestoreMode, string[]>};

export default function MemoriesNotice({moving}: Props): ReactElement | null {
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
      <RestorePurchases />
    </Notice>
  );
}
