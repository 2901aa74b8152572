import type {ReactElement} from 'react';

import JobProgress from '@/components/common/JobProgress';
import Notice from '@/components/common/Notice';
import Txt from '@/components/common/Txt';
import type {Restore} from '@/hooks/backup/useRestore';
import {leftOutText} from '@/rules/backup/backupText';
import {dateTimeText} from '@/utils/dateText';
import {localWallTime} from '@/utils/localTime';
import {counted} from '@/utils/text';

import FactsCard from './FactsCard';
import Working from './Working';

type Props = {restore: Restore};

export default function RestoreStatus({
  restore: {check, applying, error, rescuable},
}: Props): ReactElement {
  if (applying.busy)
    return (
      <Working
        words="Restoring your photos. Keep the app open."
        job={applying}
      />
    );
  if (error)
    return (
      <>
        <Notice alert text={error} />
        {rescuable > 0 && (
          <Txt tone="quiet">{`You can still rescue ${counted(rescuable, 'intact photo')}. That only adds to your journal, and removes nothing.`}</Txt>
        )}
      </>
    );
  if (check.busy)
    return <JobProgress words="Checking the backup" noun="photo" job={check} />;
  if (!check.result)
    return <Txt>Choose a backup ZIP. You see what is in it first.</Txt>;
  const {projects, photos, exportedAt, leftOut} = check.result;
  const state = leftOut > 0 ? leftOutText(leftOut) : 'Every photo is intact.';
  return (
    <FactsCard
      figure={`${counted(projects.length, 'project')}, ${counted(photos.length, 'photo')}`}
      detail={`Made ${dateTimeText(localWallTime(new Date(exportedAt)))}. ${state}`}
    />
  );
}
