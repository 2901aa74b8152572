import {freeSlots} from '@/rules/paywall/tiers';
import type {Records} from '@/types/database';
import type {Services} from '@/types/services';
import {JournalError} from '@/utils/errors';

import {currentAllowance} from './entitlement';

async function activeIds(tx: Records): Promise<string[]> {
  return (await tx.projects.summaries())
    .filter(({status}) => status === 'active')
    .map(({id}) => id);
}

/** Resolves to the projects that were active just before, which Undo needs. */
export function moveToMemories(
  {db, clock}: Services,
  id: string,
): Promise<string[]> {
  return db.transaction(async tx => {
    const wereActive = await activeIds(tx);
    await tx.projects.update(id, {status: 'memory', updatedAt: clock.now()});
    return wereActive;
  });
}

/** May pass the free limit, but only to put back what was: never beside a newcomer. */
export function undoMoveToMemories(
  services: Services,
  id: string,
  wereActive: string[],
): Promise<void> {
  return services.db.transaction(async tx => {
    const project = await tx.projects.get(id);
    if (project?.status !== 'memory') return;
    const active = await activeIds(tx);
    const before = new Set(wereActive);
    const putsBack = [id, ...active].every(each => before.has(each));
    const room = freeSlots(await currentAllowance(services), active.length);
    if (!putsBack && room === 0)
      throw new JournalError('placeTaken', {name: project.name});
    await tx.projects.update(id, {
      status: 'active',
      updatedAt: services.clock.now(),
    });
  });
}
