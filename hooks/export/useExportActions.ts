import {useJob} from '@/hooks/common/useJob';
import {saveToGallery} from '@/services/export/saveToGallery';
import {shareFile} from '@/services/export/sharing';

/** A path under tmp/ in the journal, or what makes the file when it is asked for. */
export type ExportFile = string | (() => Promise<string>);

type Outcome = Awaited<ReturnType<typeof saveToGallery>>;

type ExportActions = {
  busy?: 'save' | 'share';
  outcome?: Outcome;
  error: string | null;
  save(): void;
  share(): void;
  /** Repeats whichever of the two failed. */
  retry(): void;
};

/** `onSent` hears whether something else may still be reading the file. */
export function useExportActions(
  file: ExportFile,
  mimeType: string,
  onSent?: (stillRead: boolean) => void,
): ExportActions {
  const saving = useJob<Outcome>({name: 'save'});
  const sharing = useJob<void>({name: 'share'});
  const path = async (): Promise<string> =>
    typeof file === 'string' ? file : file();
  const save = (): void => {
    if (sharing.error) sharing.clear();
    void saving.run(async () => {
      const outcome = await saveToGallery(await path());
      if (outcome !== 'denied') onSent?.(outcome === 'downloaded');
      return outcome;
    });
  };
  const share = (): void => {
    if (saving.error) saving.clear();
    void sharing.run(async () => {
      await shareFile(await path(), mimeType);
      onSent?.(true);
    });
  };
  return {
    busy: saving.busy ? 'save' : sharing.busy ? 'share' : undefined,
    outcome: saving.result,
    error: saving.error ?? sharing.error,
    save,
    share,
    retry: saving.error ? save : share,
  };
}
