import {createStore, type StoreApi} from 'zustand';

import {ARRIVAL_PAUSE_MS, ARRIVALS_SHOWN} from '@/constants/importLimits';
import {filesToRetry, needsReview, tallyOf} from '@/rules/import/importReview';
import {services} from '@/services/device';
import type {ImportControl} from '@/tasks/import/eachFile';
import {discardCandidates} from '@/tasks/import/importCandidate';
import {importPicked, NOTHING_IMPORTED} from '@/tasks/import/importPhotos';
import {importReviewed} from '@/tasks/import/importReviewed';
import type {
  ImportOutcome,
  Match,
  PickedFile,
  ReviewItem,
} from '@/types/import';
import {describeError} from '@/utils/errors';

import {createPicking, type Picking} from './importPicking';
import {createJob, isRunning, type Job} from './jobs';
import {changeSeries} from './journalStore';

type Revision = Partial<Pick<ReviewItem, 'keep' | 'date'>>;

/** One project's import. Each project has its own, so photos never cross over. */
export type ImportSession = {
  picking: Picking;
  job: Job<void>;
  /** The latest photos that the running job has reached, oldest first. */
  arrivals: StoreApi<{latest: Match[]; count: number}>;
  /** What awaits the user. Null when no review is open. */
  review: StoreApi<{outcome: ImportOutcome | null}>;
  /** During a review, the files join that import. */
  add(files: PickedFile[], whenOver: (outcome: ImportOutcome) => void): void;
  /** Takes up the files that Cancel held up. */
  resume(): void;
  confirm(): void;
  /** Keeps what is in, and drops what still waits. */
  stop(): void;
  revise(changes: [id: string, change: Revision][]): void;
};

type Step = (
  earlier: ImportOutcome,
  control: ImportControl,
) => Promise<ImportOutcome>;

const release = (files: PickedFile[]): void =>
  files.forEach(file => file.release());

function createImport(projectId: string): ImportSession {
  const picking = createPicking();
  const job = createJob<void>({name: 'import', long: true, partial: true});
  const arrivals = createStore(() => ({latest: [] as Match[], count: 0}));
  const review = createStore<{outcome: ImportOutcome | null}>(() => ({
    outcome: null,
  }));
  const soFar = (): ImportOutcome =>
    review.getState().outcome ?? NOTHING_IMPORTED;
  const busy = (): boolean => isRunning(job.state.getState());
  let onEnd: (outcome: ImportOutcome) => void;
  let stopped = false;

  const end = (outcome: ImportOutcome): void => {
    release(outcome.unreached);
    void discardCandidates(services, outcome.held);
    review.setState({outcome: null});
    onEnd(outcome);
  };

  let shownAt = 0;
  const onArrive = (photo: Match): void => {
    const {latest, count} = arrivals.getState();
    const now = services.clock.now();
    // Once the sheet is full, a faster change would only flicker.
    if (count >= ARRIVALS_SHOWN && now - shownAt < ARRIVAL_PAUSE_MS) return;
    shownAt = now;
    arrivals.setState({
      latest: [...latest, photo].slice(-ARRIVALS_SHOWN),
      count: count + 1,
    });
  };

  const run = (total: number, step: Step): void =>
    void job.run(async control => {
      stopped = false;
      arrivals.setState({latest: [], count: 0});
      control.onProgress(0, total);
      const outcome = await changeSeries([projectId], () =>
        step(soFar(), {...control, onArrive}),
      );
      if (!stopped && needsReview(outcome, control.signal.aborted)) {
        review.setState({outcome});
      } else end(outcome);
    });

  /** A batch that is refused whole, as for want of room, waits for another try. */
  const taking =
    (files: PickedFile[]): Step =>
    (earlier, control) =>
      importPicked(services, projectId, files, control, earlier).catch(
        error => {
          services.log.note('import', error);
          return {...earlier, unreached: files, error: describeError(error)};
        },
      );

  return {
    picking,
    job,
    arrivals,
    review,
    add(picked, whenOver) {
      if (busy()) return release(picked);
      onEnd = whenOver;
      const again = filesToRetry(soFar());
      if (again.length === 0) release(soFar().unreached);
      run(again.length + picked.length, taking([...again, ...picked]));
    },
    resume: () => run(soFar().unreached.length, taking(soFar().unreached)),
    confirm() {
      if (!review.getState().outcome) return;
      run(tallyOf(soFar()).waiting, async (earlier, control) => {
        const again = filesToRetry(earlier);
        const outcome = await importReviewed(
          services,
          projectId,
          earlier,
          control,
        );
        const goOn =
          again.length > 0 && !outcome.error && !control.signal.aborted;
        return goOn ? taking(again)(outcome, control) : outcome;
      });
    },
    stop() {
      stopped = true;
      picking.abandon();
      if (busy()) job.cancel();
      else if (review.getState().outcome) end(soFar());
    },
    revise(changes) {
      const byId = new Map(changes);
      review.setState(({outcome}) => ({
        outcome: outcome && {
          ...outcome,
          held: outcome.held.map(each =>
            byId.has(each.id) ? {...each, ...byId.get(each.id)} : each,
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
