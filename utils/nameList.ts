import {grouped} from './text';

const NAMED = 10;

/** "Beard; Kitchen; and 3 more". Names may hold commas. */
export function nameList(names: string[]): string {
  const more = names.length - NAMED;
  const named = names.slice(0, NAMED).join('; ');
  return more > 0 ? `${named}; and ${grouped(more)} more` : named;
}
