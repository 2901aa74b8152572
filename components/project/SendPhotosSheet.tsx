import type {ReactElement} from 'react';
import {View} from 'react-native';

import JobProgress from '@/components/common/JobProgress';
import Notice from '@/components/common/Notice';
import Sheet from '@/components/common/Sheet';
import SheetRow from '@/components/common/SheetRow';
import SystemSettingsLink from '@/components/shell/SystemSettingsLink';
import {useSendPhotos} from '@/hooks/project/useSendPhotos';
import type {Photo, ProjectSummary} from '@/types/records';
import {counted} from '@/utils/text';

type Props = {project: ProjectSummary; photos: Photo[]; onClose(): void};

export default function SendPhotosSheet({
  project,
  photos,
  onClose,
}: Props): ReactElement {
  const {job, send} = useSendPhotos(project, photos, onClose);
  return (
    <Sheet
      title={`Save or share ${counted(photos.length, 'photo')}`}
      message={`Each is a copy with its date and without its location.${photos.length > 1 ? ' Several are shared as one ZIP.' : ''}`}
      closeLabel="Close"
      onClose={onClose}
    >
      <View className="px-6 pb-3">
        <Notice alert text={job.error} />
        {job.result === 'denied' && (
          <Notice
            alert
            text="The app is not allowed to add to your gallery. Allow it in settings, or use Share."
          >
            <SystemSettingsLink />
          </Notice>
        )}
        {job.busy && <JobProgress words="Copying your photos" job={job} />}
      </View>
      <SheetRow
        icon="download-outline"
        label="Save"
        disabled={job.busy}
        onPress={() => send('save')}
      />
      <SheetRow
        icon="share-outline"
        label="Share"
        disabled={job.busy}
        onPress={() => send('share')}
      />
    </Sheet>
  );
}
