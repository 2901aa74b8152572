import {services} from '@/services/device';
import {copyRecords, uncopiedProjects} from '@/tasks/repair/recordCopies';
import {keepReserve} from '@/tasks/shell/reserve';
import type {ProjectSummary} from '@/types/records';
import {createQueue} from '@/utils/async';

/** Home has been drawn by then. */
const AFTER_LAUNCH_MS = 800;
/** A long series costs more to copy, so its changes gather for longer. */
const COPY_DELAY = {leastMs: 250, perPhotoMs: 5, mostMs: 30_000};

const waiting = new Map<string, ReturnType<typeof setTimeout>>();
const inTurn = createQueue();
let launchTimer: ReturnType<typeof setTimeout> | undefined;
let running = false;

function quietly(work: () => Promise<void>): Promise<void> {
  return inTurn(async () => {
    if (running) await work().catch(services.log.catcher('upkeep'));
  });
}

function copyNow(id: string): void {
  clearTimeout(waiting.get(id));
  waiting.delete(id);
  void quietly(() => copyRecords(services, id));
}

/** Brings the second copy of these projects' records up to date soon. */
export function copySoon(projects: ProjectSummary[]): void {
  for (const {id, photoCount} of projects) {
    if (!running || waiting.has(id)) continue;
    const {leastMs, perPhotoMs, mostMs} = COPY_DELAY;
    const delay = Math.min(leastMs + perPhotoMs * photoCount, mostMs);
    waiting.set(
      id,
      setTimeout(() => copyNow(id), delay),
    );
  }
}

/** For when the app goes to the background, where it may be ended. */
export function copyWaiting(): void {
  [...waiting.keys()].forEach(copyNow);
}

/** Checks the database, then sees to the copy of its records and to the reserve. */
export function startUpkeep(cleanedUp: Promise<void>): void {
  running = true;
  launchTimer = setTimeout(async () => {
    await quietly(() => services.db.verify('quick'));
    // A removal that is still under way may take a copy with it.
    await cleanedUp;
    await quietly(async () => {
      (await uncopiedProjects(services)).forEach(copyNow);
      await keepReserve(services);
    });
  }, AFTER_LAUNCH_MS);
}

/** Nothing is copied from a journal that has failed. */
export function stopUpkeep(): void {
  running = false;
  clearTimeout(launchTimer);
  waiting.forEach(timer => clearTimeout(timer));
  waiting.clear();
}
