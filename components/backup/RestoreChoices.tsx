import type {ReactElement} from 'react';

import Group from '@/components/common/Group';
import Txt from '@/components/common/Txt';
import {mergeText, replaceText} from '@/rules/backup/backupText';
import type {RestorePreview} from '@/types/backup';

type Props = {preview: RestorePreview};

export default function RestoreChoices({preview}: Props): ReactElement {
  if (preview.mergeOnly) return <Txt tone="quiet">{mergeText(preview)}</Txt>;
  const loses = preview.lostPhotos + preview.lostProjects.length > 0;
  return (
    <>
      {preview.emptyHere ? (
        <Txt tone="quiet">
          This device has no projects yet, so both choices bring back everything
          and remove nothing.
        </Txt>
      ) : (
        <>
          <Group title="If you merge">
            <Txt tone="quiet">{mergeText(preview)}</Txt>
          </Group>
          <Group title="If you replace">
            <Txt tone={loses ? 'danger' : 'quiet'}>{replaceText(preview)}</Txt>
          </Group>
        </>
      )}
    </>
  );
}
