import type {ProjectSummary} from '@/types/records';

import {isLandscape} from './geometry';

/**
 * The shape of a series' tiles, as width over height. A square would take off
 * heads and feet. The first, latest and cover photos vote.
 */
export function tileShape({
  first,
  latest,
  cover,
}: Pick<ProjectSummary, 'first' | 'latest' | 'cover'>): number {
  const wide = [first, latest, cover].filter(each => each && isLandscape(each));
  return wide.length >= 2 ? 4 / 3 : 3 / 4;
}
