import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Icon from '@/components/common/Icon';
import Notice from '@/components/common/Notice';
import Txt from '@/components/common/Txt';
import SystemSettingsLink from '@/components/shell/SystemSettingsLink';
import {
  type ExportFile,
  useExportActions,
} from '@/hooks/export/useExportActions';

type Props = {
  path: ExportFile;
  mimeType: string;
  onSent?(stillRead: boolean): void;
};

const DONE = {saved: 'Saved to your gallery', downloaded: 'Downloaded'};
const DENIED =
  'The app is not allowed to add to your gallery. Allow it in settings, or use Share to keep or send this.';

export default function ExportActions({
  path,
  mimeType,
  onSent,
}: Props): ReactElement {
  const {save, share, retry, busy, outcome, error} = useExportActions(
    path,
    mimeType,
    onSent,
  );
  return (
    <View className="gap-3">
      <Notice alert text={error}>
        <Button kind="link" label="Retry" onPress={retry} />
      </Notice>
      {outcome === 'denied' && (
        <Notice alert text={DENIED}>
          <SystemSettingsLink />
        </Notice>
      )}
      <View className="flex-row gap-3">
        <Button
          kind="second"
          label="Share"
          icon="share-outline"
          busy={busy === 'share'}
          onPress={share}
          className="flex-1"
        />
        {outcome && outcome !== 'denied' ? (
          // In the button's place, so that a second tap makes no second copy.
          <View className="flex-1 flex-row items-center justify-center gap-1 px-6">
            <Icon name="checkmark" size={18} tone="link" />
            <Txt
              kind="label"
              tone="link"
              role="status"
              aria-live="polite"
              className="shrink"
            >
              {DONE[outcome]}
            </Txt>
          </View>
        ) : (
          <Button
            label="Save"
            icon="download-outline"
            busy={busy === 'save'}
            onPress={save}
            className="flex-1"
          />
        )}
      </View>
    </View>
  );
}
