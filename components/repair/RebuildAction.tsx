import type {ReactElement} from 'react';

import Working from '@/components/backup/Working';
import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import {useJobView} from '@/hooks/common/useJob';
import {rebuildJob, rebuildJournal} from '@/store/repairStore';

import Explained from './Explained';

type Props = {
  kind?: 'main' | 'second';
  disabled?: boolean;
  onRebuilt?(): void;
  children: string;
};

export default function RebuildAction({
  kind,
  disabled,
  onRebuilt,
  children,
}: Props): ReactElement {
  const job = useJobView(rebuildJob);
  const rebuild = async (): Promise<void> => {
    if (await rebuildJournal()) onRebuilt?.();
  };
  if (job.busy)
    return (
      <Working words="Rebuilding your journal. Keep the app open." job={job} />
    );
  return (
    <Explained text={children}>
      <Button
        label="Rebuild my journal"
        kind={kind}
        disabled={disabled}
        onPress={rebuild}
      />
      <Notice alert text={job.error} />
    </Explained>
  );
}
