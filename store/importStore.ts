import {createStore, type StoreApi} from 'zustand';

import {services} from '@/services/device';
import {discardCandidates} from '@/tasks/import/importCandidate';
import {
  importPicked,
  importReviewed,
  NOTHING_IMPORTED,
} from '@/tasks/import/importPhotos';
import type {ImportOutcome, PickedFile, ReviewItem} from '@/types/import';
import type {JobControl} from '@/types/services';
import {describeError} from '@/utils/errors';

import {createJob, isRunning, type Job} from './jobs';
import {changeSeries} from './journalStore';

/** One project's import. Each project has its own, so photos never cross over. */
export type ImportSession = {
  job: Job<void>;
  /** What awaits the user. Null when no review is open. */
  review: StoreApi<{outcome: ImportOutcome | null}>;
  /** During a review, the files join that import. */
  add(files: PickedFile[], whenOver: (added: number) => void): void;
  confirm(): void;
  /** Keeps what is in, and drops what still waits. */
  stop(): void;
  revise(
    ids: string[],
    change: Partial<Pick<ReviewItem, 'keep' | 'date'>>,
  ): void;
};

function createImport(projectId: string): ImportSession {
  const job = createJob<void>({name: 'import', long: true, partial: true});
  const review = createStore<{outcome: ImportOutcome | null}>(() => ({
    outcome: null,
  }));
  let onEnd: (added: number) => void;

  const end = ({added, held}: ImportOutcome): void => {
    void discardCandidates(services, held);
    review.setState({outcome: null});
    onEnd(added);
  };

  const run = (
    total: number,
    work: (
      earlier: ImportOutcome,
      control: JobControl,
    ) => Promise<ImportOutcome>,
  ): void =>
    void job.run(async control => {
      const earlier = review.getState().outcome ?? NOTHING_IMPORTED;
      control.onProgress(0, total);
      const outcome = await changeSeries([projectId], () =>
        work(earlier, control),
      ).catch(error => {
        services.log.note('import', error);
        return {...earlier, error: describeError(error)};
      });
      const {held, unread, error} = outcome;
      if (control.signal.aborted || !(held.length || unread.length || error))
        end(outcome);
      else review.setState({outcome});
    });

  return {
    job,
    review,
    add(files, whenOver) {
      const release = (): void => files.forEach(file => file.release());
      if (isRunning(job.state.getState())) return release();
      onEnd = whenOver;
      run(files.length, (earlier, control) =>
        importPicked(services, projectId, files, control, earlier).catch(
          error => {
            release();
            throw error;
          },
        ),
      );
    },
    confirm() {
      const {outcome} = review.getState();
      if (!outcome) return;
      run(outcome.held.filter(({keep}) => keep).length, (earlier, control) =>
        importReviewed(services, projectId, earlier, control),
      );
    },
    stop() {
      const {outcome} = review.getState();
      if (isRunning(job.state.getState())) job.cancel();
      else if (outcome) end(outcome);
    },
    revise(ids, change) {
      const chosen = new Set(ids);
      review.setState(({outcome}) => ({
        outcome: outcome && {
          ...outcome,
          held: outcome.held.map(each =>
            chosen.has(each.id) ? {...each, ...change} : each,
          ),
        },
      }));
    },
  };
}

const imports = new Map<string, ImportSession>();

export function importInto(projectId: string): ImportSession {
  if (!imports.has(projectId)) imports.set(projectId, createImport(projectId));
  return imports.get(projectId)!;
}
