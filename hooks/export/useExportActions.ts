import {useJob} from '@/hooks/common/useJob';
import {saveToGallery} from '@/services/export/saveToGallery';
import {shareFile} from '@/services/export/sharing';

type Outcome = Awaited<ReturnType<typeof saveToGallery>>;

type ExportActions = {
  busy?: 'save' | 'share';
  outcome?: Outcome;
  error: string | null;
  save(): void;
  share(): void;
};

/** `onSent` hears whether something else may still be reading the file. */
export function useExportActions(
  path: string,
  mimeType: string,
  onSent?: (stillRead: boolean) => void,
): ExportActions {
  const saving = useJob<Outcome>({name: 'save'});
  const sharing = useJob<void>({name: 'share'});
  return {
    busy: saving.busy ? 'save' : sharing.busy ? 'share' : undefined,
    outcome: saving.result,
    error: saving.error ?? sharing.error,
    save: () =>
      void saving.run(async () => {
        const outcome = await saveToGallery(path);
        if (outcome !== 'denied') onSent?.(outcome === 'downloaded');
        return outcome;
      }),
    share: () =>
      void sharing.run(async () => {
        await shareFile(path, mimeType);
        onSent?.(true);
      }),
  };
}
