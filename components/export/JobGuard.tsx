import type {ReactElement} from 'react';

import DiscardSheet from '@/components/common/DiscardSheet';
import {useLeaveGuard} from '@/hooks/common/useLeaveGuard';

type Props = {
  /** What the job makes, such as "video". */
  thing: string;
  running: boolean;
  /** It is made, and has been neither saved nor shared. */
  unsaved: boolean;
};

/** Asks before Back stops a job or drops what it made. */
export default function JobGuard({
  thing,
  running,
  unsaved,
}: Props): ReactElement {
  const guard = useLeaveGuard(running || unsaved);
  return running ? (
    <DiscardSheet
      title={`Stop making the ${thing}?`}
      leaveLabel="Stop"
      stayLabel="Carry on"
      guard={guard}
    />
  ) : (
    <DiscardSheet
      title={`Leave without saving the ${thing}?`}
      message="It has not been saved or shared."
      guard={guard}
    />
  );
}
