import {useRef, useState} from 'react';

import {saveToGallery} from '@/services/gallery';
import {shareFile} from '@/services/sharing';
import {describeError} from '@/utils/errors';

type Outcome = Awaited<ReturnType<typeof saveToGallery>>;

type State = {busy?: 'save' | 'share'; outcome?: Outcome; error?: string};

/** Needs no navigator, unlike `useAction`, so that it also works in a sheet. */
export function useExportActions(
  path: string,
  mimeType: string,
): State & {save(): void; share(): void} {
  const running = useRef(false);
  const [state, setState] = useState<State>({});

  async function run(
    busy: State['busy'],
    work: () => Promise<Outcome | void>,
  ): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({busy});
    setState(
      await work().then(
        outcome => (outcome ? {outcome} : {}),
        error => ({error: describeError(error)}),
      ),
    );
    running.current = false;
  }

  return {
    ...state,
    save: () => void run('save', () => saveToGallery(path)),
    share: () => void run('share', async () => shareFile(path, mimeType)),
  };
}
