import {type ReactElement, useState} from 'react';

import Button from '@/components/common/Button';
import ButtonStack from '@/components/common/ButtonStack';
import Sheet from '@/components/common/Sheet';
import SheetRow from '@/components/common/SheetRow';
import {replaceText} from '@/rules/backup/backupText';
import type {RestoreMode, RestorePreview} from '@/types/backup';

type Props = {preview: RestorePreview; onChoose(mode: RestoreMode): void};

export default function RestoreButtons({
  preview,
  onChoose,
}: Props): ReactElement {
  const [confirming, setConfirming] = useState(false);
  const replace = (): void => onChoose('replace');
  const merge = (): void => onChoose('merge');
  if (preview.mergeOnly) return <Button label="Merge" onPress={merge} />;
  // The two are equal here, and Replace is the word that people expect.
  if (preview.emptyHere) {
    return (
      <ButtonStack>
        <Button label="Replace" onPress={replace} />
        <Button label="Merge" kind="second" onPress={merge} />
      </ButtonStack>
    );
  }
  return (
    <>
      <ButtonStack>
        <Button label="Merge" onPress={merge} />
        <Button
          label="Replace"
          kind="danger"
          onPress={() => setConfirming(true)}
        />
      </ButtonStack>
      {confirming && (
        <Sheet
          title="Replace this journal?"
          message={`${replaceText(preview)} This cannot be undone.`}
          onClose={() => setConfirming(false)}
        >
          <SheetRow
            label="Replace everything"
            tone="danger"
            onPress={replace}
          />
        </Sheet>
      )}
    </>
  );
}
