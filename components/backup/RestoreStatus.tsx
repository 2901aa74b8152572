import type {ReactElement} from 'react';

import Notice from '@/components/common/Notice';
import ProgressBar from '@/components/common/ProgressBar';
import Spinner from '@/components/common/Spinner';
import Txt from '@/components/common/Txt';
import type {RestoreState} from '@/store/restoreStore';
import {dateTimeText} from '@/utils/dateText';
import {localWallTime} from '@/utils/localTime';
import {counted, grouped} from '@/utils/text';

import FactsCard from './FactsCard';

type Props = {state: RestoreState};

export default function RestoreStatus({state}: Props): ReactElement {
  switch (state.phase) {
    case 'idle':
      return <Txt>Choose a backup ZIP. You see what is in it first.</Txt>;
    case 'checking': {
      const {done, total} = state;
      const label = total
        ? `Checked ${grouped(done)} of ${counted(total, 'photo')}`
        : 'Opening the backup';
      return <ProgressBar label={label} progress={total && done / total} />;
    }
    case 'ready': {
      const {projects, photos, exportedAt} = state.backup;
      return (
        <FactsCard
          figure={`${counted(projects.length, 'project')}, ${counted(photos.length, 'photo')}`}
          detail={`Made ${dateTimeText(localWallTime(new Date(exportedAt)))}. Every photo is intact.`}
        />
      );
    }
    case 'restoring':
      return <Spinner label="Restoring" />;
    case 'failed':
      return <Notice alert text={state.error} />;
  }
}
