import {create} from 'zustand';

import {services} from '@/services/device';
import {findHeldShots, holdShot, releaseShot} from '@/tasks/camera/heldShots';
import type {Shot} from '@/types/camera';

/** Shots that await review. They belong to no screen: only Keep, Retake or Discard ends one. */
export const useShotStore = create<{shots: Shot[]}>(() => ({shots: []}));

function changeShots(change: (shots: Shot[]) => Shot[]): void {
  useShotStore.setState(({shots}) => ({shots: change(shots)}));
}

export async function loadHeldShots(): Promise<Shot[]> {
  const shots = await findHeldShots(services);
  useShotStore.setState({shots});
  return shots;
}

export async function addShot(shot: Shot): Promise<void> {
  // On a full disk the review still opens, and Keep says what is wrong.
  await holdShot(services, shot).catch(services.log.catcher('held shot'));
  changeShots(shots => [...shots, shot]);
}

export function replaceShot(shot: Shot): void {
  changeShots(shots => shots.map(each => (each.id === shot.id ? shot : each)));
}

export function dropShot(shot: Shot): void {
  changeShots(shots => shots.filter(each => each.id !== shot.id));
  releaseShot(services, shot.id)
    .then(() => services.imaging.discardCapture(shot))
    .catch(services.log.catcher('held shot'));
}
