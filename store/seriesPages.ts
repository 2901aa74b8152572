import {services} from '@/services/device';
import type {Photo} from '@/types/records';

const PAGE_PHOTOS = 48;
const KEPT_PAGES = 12;

type Page = {loading: Promise<Photo[]>; photos?: Photo[]};

const pages = new Map<string, Page>();

/**
 * One photo of a series, by way of the few pages read last, so that a screen
 * costs the same whatever the series' length. `photo` is set once it is read.
 */
export function seriesEntry(
  projectId: string,
  index: number,
  revision: number,
): {photo?: Photo; loading: Promise<Photo | undefined>} {
  const slot = index % PAGE_PHOTOS;
  const key = `${revision}:${projectId}:${index - slot}`;
  const page: Page = pages.get(key) ?? {
    loading: services.db.photos
      .page(projectId, index - slot, PAGE_PHOTOS)
      .then(photos => (page.photos = photos)),
  };
  pages.delete(key);
  pages.set(key, page);
  if (pages.size > KEPT_PAGES) pages.delete(pages.keys().next().value!);
  return {
    photo: page.photos?.[slot],
    // The journal's own reload reports a database that cannot be read.
    loading: page.loading.then(
      photos => photos[slot],
      () => void pages.delete(key),
    ),
  };
}
