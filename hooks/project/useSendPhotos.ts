import {Platform} from 'react-native';

import {ZIP_MIME_TYPE} from '@/constants/backup';
import {type JobView, useJob} from '@/hooks/common/useJob';
import {folderOf} from '@/rules/photo/paths';
import {services} from '@/services/device';
import {saveToGallery} from '@/services/export/saveToGallery';
import {shareFile} from '@/services/export/sharing';
import {announce} from '@/store/toastStore';
import {copyForSharing, fileForSharing} from '@/tasks/photo/sharePhoto';
import {discardTemp} from '@/tasks/shell/storage';
import type {Photo, ProjectSummary} from '@/types/records';
import type {JobControl} from '@/types/services';
import {stopIfCancelled} from '@/utils/errors';
import {counted} from '@/utils/text';

type Sending = {
  job: JobView<'denied' | 'sent'>;
  send(how: 'save' | 'share'): void;
};

async function saveEach(
  project: ProjectSummary,
  photos: Photo[],
  {signal, onProgress}: JobControl,
): Promise<'denied' | 'sent'> {
  for (const [done, photo] of photos.entries()) {
    stopIfCancelled(signal);
    onProgress(done, photos.length);
    const path = await copyForSharing(services, project, photo);
    const outcome = await saveToGallery(path).finally(() =>
      discardTemp(services, folderOf(path)),
    );
    if (outcome === 'denied') return outcome;
  }
  announce(`Saved ${counted(photos.length, 'photo')} to your gallery`);
  return 'sent';
}

export function useSendPhotos(
  project: ProjectSummary,
  photos: Photo[],
  onSent: () => void,
): Sending {
  const job = useJob<'denied' | 'sent'>({name: 'send photos', long: true});

  const send: Sending['send'] = async how => {
    const ending = await job.run(async control => {
      // A browser has no gallery, and blocks a run of downloads.
      if (how === 'save' && Platform.OS !== 'web')
        return saveEach(project, photos, control);
      const path = await fileForSharing(services, project, photos, control);
      stopIfCancelled(control.signal);
      if (how === 'save') await saveToGallery(path);
      else
        await shareFile(path, photos.length > 1 ? ZIP_MIME_TYPE : 'image/jpeg');
      return 'sent';
    });
    if (ending?.result === 'sent') onSent();
  };

  return {job, send};
}
