import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import Txt from '@/components/common/Txt';
import SystemSettingsLink from '@/components/shell/SystemSettingsLink';
import {useExportActions} from '@/hooks/useExportActions';

type Props = {
  /** A file under tmp/ in the journal. */
  path: string;
  mimeType: string;
};

const DONE = {saved: 'Saved to your gallery', downloaded: 'Downloaded'};
const DENIED =
  'The app is not allowed to add to your gallery. Allow it in settings, or use Share to keep or send this.';

export default function ExportActions({path, mimeType}: Props): ReactElement {
  const {save, share, busy, outcome, error} = useExportActions(path, mimeType);
  return (
    <View className="gap-3">
      <Notice alert text={error} />
      {outcome === 'denied' && (
        <Notice alert text={DENIED}>
          <SystemSettingsLink />
        </Notice>
      )}
      {outcome && outcome !== 'denied' && (
        <Txt
          kind="label"
          tone="link"
          role="status"
          aria-live="polite"
          className="text-center"
        >
          {DONE[outcome]}
        </Txt>
      )}
      <View className="flex-row flex-wrap gap-3">
        <Button
          kind="second"
          label="Share"
          icon="share-outline"
          busy={busy === 'share'}
          onPress={share}
          className="grow"
        />
        <Button
          label="Save"
          icon="download-outline"
          busy={busy === 'save'}
          onPress={save}
          className="grow"
        />
      </View>
    </View>
  );
}
