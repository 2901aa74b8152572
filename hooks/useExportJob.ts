import {useCallback, useEffect, useRef, useState} from 'react';

import {folderOf} from '@/rules/paths';
import {stayAwake} from '@/services/cues';
import {services} from '@/services/device';
import {lowStorageWarning} from '@/tasks/storage';
import type {ExportJob} from '@/types/records';
import type {JobControl} from '@/types/services';
import {describeError} from '@/utils/errors';

import {useLoaded} from './useLoaded';

export type Exporter = {
  job: ExportJob | null;
  running: boolean;
  lowStorage?: string | null;
  /** `work` resolves to the path of its file, in a folder of its own under tmp/. */
  start(work: (control: JobControl) => Promise<string>): void;
  cancel(): void;
  /** Back to the options. */
  reset(): void;
};

const checkStorage = (): Promise<string | null> => lowStorageWarning(services);

/** One long export at a time, which ends when its screen closes. */
export function useExportJob(kind: ExportJob['kind']): Exporter {
  const [job, setJob] = useState<ExportJob | null>(null);
  const controller = useRef<AbortController | null>(null);
  const output = useRef<string | null>(null);
  const cancel = useCallback(() => controller.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const start: Exporter['start'] = async work => {
    if (controller.current) return;
    const {signal} = (controller.current = new AbortController());
    const id = services.newId();
    const update = (changes: Partial<ExportJob>): void =>
      setJob(old => old && {...old, ...changes});
    const letSleep = stayAwake(id);
    let percent = -1;
    setJob({
      id,
      kind,
      state: 'queued',
      progress: 0,
      outputUri: null,
      error: null,
    });
    try {
      // The file before this one may be gigabytes.
      if (output.current) await services.files.remove(folderOf(output.current));
      output.current = await work({
        signal,
        onProgress(done, total) {
          const reached = Math.floor((100 * done) / Math.max(total, 1));
          if (reached === percent) return;
          percent = reached;
          update({state: 'rendering', progress: percent / 100});
        },
      });
      update({state: 'done', progress: 1, outputUri: output.current});
    } catch (error) {
      update(
        signal.aborted
          ? {state: 'cancelled'}
          : {state: 'failed', error: describeError(error)},
      );
    } finally {
      controller.current = null;
      letSleep();
    }
  };

  return {
    job,
    running: job?.state === 'queued' || job?.state === 'rendering',
    lowStorage: useLoaded(checkStorage).value,
    start,
    cancel,
    reset: () => setJob(null),
  };
}
