import {useFileUri} from '@/hooks/photo/usePhotoUri';
import {waitingCopy} from '@/tasks/import/importCandidate';

/** The thumbnail of a photo that is not in the journal yet. */
export function useImportPreview(id: string): string | undefined {
  return useFileUri(waitingCopy(id, 'thumb')).value;
}
