import type {ReactElement} from 'react';

import RescueActions from '@/components/backup/RescueActions';
import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import Txt from '@/components/common/Txt';
import {useAction} from '@/hooks/common/useAction';

type Props = {error: string | null; onRetry(): Promise<void>};

export default function OpenFailure({error, onRetry}: Props): ReactElement {
  const {run, busy} = useAction();
  return (
    <Page title="The journal did not open">
      <Notice alert text={error} />
      <Txt>Your photos and records have not been changed.</Txt>
      <Button label="Retry" busy={busy} onPress={() => run(onRetry)} />
      <RescueActions onRestored={onRetry} />
    </Page>
  );
}
