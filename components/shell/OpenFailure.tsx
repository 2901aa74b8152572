import {type ReactElement, useState} from 'react';

import RescueActions from '@/components/backup/RescueActions';
import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import Txt from '@/components/common/Txt';

type Props = {error: string | null; onRetry(): Promise<void>};

export default function OpenFailure({error, onRetry}: Props): ReactElement {
  const [busy, setBusy] = useState(false);
  const retry = (): void => {
    setBusy(true);
    void onRetry().finally(() => setBusy(false));
  };
  return (
    <Page title="The journal did not open">
      <Notice alert text={error} />
      <Txt>Your photos and records have not been changed.</Txt>
      <Button label="Retry" busy={busy} onPress={retry} />
      <RescueActions onRestored={onRetry} />
    </Page>
  );
}
