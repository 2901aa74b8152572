import {MAX_ZOOM} from '@/constants/camera';
import type {Lens} from '@/types/camera';
import type {Photo} from '@/types/records';
import {clamp} from '@/utils/numbers';

import type {Tilt} from './tilt';

/** In tenths, so that the figure on the chip is the one that is stored. */
export function tidyZoom(zoom: number): number {
  return Math.round(clamp(zoom, 1, MAX_ZOOM) * 10) / 10;
}

/**
 * The zoom that repeats the ghost's framing on this lens. An import has none of
 * its own, so it takes the one that the latest shot was lined up with.
 */
export function zoomFor(
  ghost: Photo | null,
  latest: Photo | null,
  lens: Lens,
): number {
  const source = ghost?.lens === lens ? ghost : latest;
  return tidyZoom((source?.lens === lens && source.pose?.zoom) || 1);
}

/** How the phone was held for the ghost, if holding it so would give that picture again. */
export function tiltFor(ghost: Photo | null, lens: Lens): Tilt | null {
  if (ghost?.lens !== lens || ghost.quarterTurns || !ghost.pose) return null;
  const {pitch, roll} = ghost.pose;
  return pitch === null || roll === null ? null : {pitch, roll};
}
