import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import ButtonStack from '@/components/common/ButtonStack';
import {chooseBackup, rescueIntactPhotos} from '@/store/restoreStore';

type Props = {rescuable: number; onRescued?(): void};

export default function RefusalButtons({
  rescuable,
  onRescued,
}: Props): ReactElement {
  const rescue = async (): Promise<void> => {
    if (await rescueIntactPhotos()) onRescued?.();
  };
  return (
    <ButtonStack>
      {rescuable > 0 && (
        <Button label="Rescue intact photos" onPress={rescue} />
      )}
      <Button
        label="Choose a file"
        kind={rescuable > 0 ? 'second' : 'main'}
        onPress={() => chooseBackup()}
      />
    </ButtonStack>
  );
}
