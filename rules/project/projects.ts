import {
  EVERY_MAX_DAYS,
  EVERY_MIN_DAYS,
  NAME_MAX_CHARS,
  NOTE_MAX_CHARS,
} from '@/constants/limits';
import {dayNumber} from '@/rules/photo/days';
import type {
  Dated,
  Project,
  ProjectDraft,
  ProjectSummary,
} from '@/types/records';
import type {Instant} from '@/types/time';
import {charCount, counted, grouped} from '@/utils/text';

export type DraftProblems = Partial<Record<keyof ProjectDraft, string>>;

export function tidyDraft(draft: ProjectDraft): ProjectDraft {
  return {
    name: draft.name.trim(),
    note: draft.note.trim(),
    frequency: draft.frequency,
    frequencyDays:
      draft.frequency === 'everyNDays' ? draft.frequencyDays : null,
    reminderOn: draft.reminderOn && draft.frequency !== 'none',
    reminderTime: draft.reminderTime,
  };
}

function lengthProblem(text: string, max: number): string | undefined {
  const over = charCount(text) - max;
  return over > 0
    ? `${counted(over, 'character')} over the limit of ${grouped(max)}.`
    : undefined;
}

export function draftProblems(draft: ProjectDraft): DraftProblems {
  const {name, note, frequency, frequencyDays, reminderTime} = tidyDraft(draft);
  const days = frequencyDays ?? 0;
  const daysFit =
    Number.isInteger(days) && days >= EVERY_MIN_DAYS && days <= EVERY_MAX_DAYS;
  return {
    name: name
      ? lengthProblem(name, NAME_MAX_CHARS)
      : 'Give the project a name.',
    note: lengthProblem(note, NOTE_MAX_CHARS),
    frequencyDays:
      frequency !== 'everyNDays' || daysFit
        ? undefined
        : `Enter a whole number from ${EVERY_MIN_DAYS} to ${EVERY_MAX_DAYS}.`,
    reminderTime: /^([01]\d|2[0-3]):[0-5]\d$/.test(reminderTime)
      ? undefined
      : 'Choose a time of day.',
  };
}

export function firstProblem(draft: ProjectDraft): string | undefined {
  return Object.values(draftProblems(draft)).find(Boolean);
}

type Ordered = Pick<Project, 'id' | 'pinned' | 'createdAt'> & {
  latest: Dated | null;
  latestPast?: Dated | null;
};

/** Pinned first, then by the instant of the last photo that is not in the future, or of creation without one. */
export function byHomeOrder(a: Ordered, b: Ordered): number {
  const recency = ({
    latest,
    latestPast = latest,
    createdAt,
  }: Ordered): Instant => latestPast?.takenAt ?? createdAt;
  return (
    Number(b.pinned) - Number(a.pinned) ||
    recency(b) - recency(a) ||
    b.createdAt - a.createdAt ||
    (a.id < b.id ? -1 : 1)
  );
}

/** Forgives what phone keyboards change: case, curly quotes and outer spaces. */
export function namesProject(typed: string, name: string): boolean {
  const plain = (text: string): string =>
    text
      .normalize('NFC')
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(/\s+/g, ' ')
      .trim()
      .toLowerCase();
  return plain(typed) === plain(name);
}

/** "12 photos over 40 days" */
export function seriesSummary({
  photoCount,
  first,
  latest,
}: ProjectSummary): string {
  if (!first || !latest) return 'No photos yet';
  const days = dayNumber(latest, first);
  const span = days > 1 ? ` over ${counted(days, 'day')}` : '';
  return counted(photoCount, 'photo') + span;
}
