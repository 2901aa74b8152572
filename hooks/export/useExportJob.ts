import {useState} from 'react';

import {type JobView, useJob} from '@/hooks/common/useJob';
import {useRead} from '@/hooks/common/useRead';
import {folderOf} from '@/rules/photo/paths';
import {services} from '@/services/device';
import {discardTemp, lowStorageWarning} from '@/tasks/shell/storage';

/** A file in a folder of its own under tmp/. */
type Export = {path: string};

export type Exporter<Made extends Export = Export> = JobView<Made> & {
  /** Undefined until the free space is known. */
  lowStorage?: string | null;
  /** Made, and neither saved nor shared yet. */
  unsaved: boolean;
  /** `stillRead`: another app may be reading the file, so it stays until the next launch. */
  markSent(stillRead: boolean): void;
};

const lent = new WeakSet<Export>();

function discard(made: Export): void {
  if (!lent.has(made)) void discardTemp(services, folderOf(made.path));
}

/** One long export at a time. It stops, and its file goes, when its screen closes. */
export function useExportJob<Made extends Export = Export>(
  name: 'timelapse' | 'sliderVideo' | 'backup',
): Exporter<Made> {
  const job = useJob<Made>({name, long: true, discard});
  const [sent, setSent] = useState<Made>();
  const storage = useRead(['once', 'lowStorage'], () =>
    lowStorageWarning(services),
  );
  return {
    ...job,
    lowStorage: storage.error ? null : storage.value,
    unsaved: job.result !== undefined && job.result !== sent,
    markSent(stillRead) {
      if (job.result && stillRead) lent.add(job.result);
      setSent(job.result);
    },
  };
}
