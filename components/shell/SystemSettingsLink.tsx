import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import Txt from '@/components/common/Txt';
import {useSystemSettings} from '@/hooks/shell/useSystemSettings';

type Props = {kind?: 'link' | 'pill'};

export default function SystemSettingsLink({
  kind = 'link',
}: Props): ReactElement {
  const {open, directions} = useSystemSettings();
  return (
    <>
      <Button kind={kind} label="Open settings" onPress={open} />
      {directions && (
        <Txt kind="detail" role="status">
          {directions}
        </Txt>
      )}
    </>
  );
}
