import {create} from 'zustand';

import {stayAwake} from '@/services/cues';
import {services} from '@/services/device';
import {gallery} from '@/services/photoPicker';
import {discardCandidates} from '@/tasks/importCandidate';
import {
  importPicked,
  importReviewed,
  NOTHING_IMPORTED,
} from '@/tasks/importPhotos';
import type {Held, ImportOutcome, PickedFile} from '@/types/import';
import type {JobControl} from '@/types/services';
import {describeError} from '@/utils/errors';

import {changeJournal} from './journalStore';

type ImportState = {
  phase: 'idle' | 'working' | 'stopping' | 'review';
  done: number;
  total: number;
  outcome: ImportOutcome;
};

/** Told how many photos went in, once the import is over. */
type OnEnd = (added: number) => void;

const IDLE: ImportState = {
  phase: 'idle',
  done: 0,
  total: 0,
  outcome: NOTHING_IMPORTED,
};

export const useImportStore = create<ImportState>(() => IDLE);

const {getState, setState} = useImportStore;
const importServices = {...services, gallery};
let controller = new AbortController();
let onEnd: OnEnd = () => {};

function end({added, held}: ImportOutcome): void {
  void discardCandidates(services, held);
  setState(IDLE);
  onEnd(added);
}

async function run(
  total: number,
  job: (earlier: ImportOutcome, control: JobControl) => Promise<ImportOutcome>,
): Promise<void> {
  const {outcome: earlier} = getState();
  const {signal} = (controller = new AbortController());
  setState({phase: 'working', done: 0, total});
  const letSleep = stayAwake('import');
  const outcome = await changeJournal(() =>
    job(earlier, {signal, onProgress: done => setState({done})}),
  ).catch(error => ({...earlier, error: describeError(error)}));
  letSleep();
  const {held, unread, error} = outcome;
  if (signal.aborted || !(held.length || unread.length || error)) end(outcome);
  else setState({phase: 'review', outcome});
}

/** During a review, the files join that import. */
export function startImport(
  projectId: string,
  files: PickedFile[],
  whenOver: OnEnd,
): void {
  onEnd = whenOver;
  void run(files.length, (earlier, control) =>
    importPicked(importServices, projectId, files, control, earlier).catch(
      error => {
        files.forEach(file => file.release());
        throw error;
      },
    ),
  );
}

export function confirmImport(projectId: string): void {
  const {phase, outcome} = getState();
  if (phase !== 'review') return;
  void run(outcome.held.filter(({keep}) => keep).length, (earlier, control) =>
    importReviewed(importServices, projectId, earlier, control),
  );
}

/** Keeps what is in, and drops what still waits. */
export function stopImport(): void {
  const {phase, outcome} = getState();
  if (phase === 'review') end(outcome);
  if (phase !== 'working') return;
  controller.abort();
  setState({phase: 'stopping'});
}

export function reviseHeld(
  ids: string[],
  change: Partial<Pick<Held, 'keep' | 'date'>>,
): void {
  const chosen = new Set(ids);
  setState(({outcome}) => ({
    outcome: {
      ...outcome,
      held: outcome.held.map(each =>
        chosen.has(each.id) ? {...each, ...change} : each,
      ),
    },
  }));
}
