import {
  KEEP_GOING,
  LATE_DELIVERY_MS,
  MAX_PENDING,
  UNNAMED_TITLE,
} from '@/constants/reminders';
import {byCreation} from '@/rules/project/due';
import type {Reminder, ReminderPayload, ReminderTarget} from '@/types/notifier';
import type {ProjectSummary, Settings} from '@/types/records';
import {counted} from '@/utils/text';

import {
  backupSeries,
  photoSeries,
  type PlanInputs,
  type Series,
  summarySeries,
} from './reminderSeries';
import {dueDayOf, localDay, photoCadence, type Slot} from './reminderTimes';

type Entry = Slot & {series: Series};

/** One notification: all that is of one kind at one moment. */
type Batch = [Entry, ...Entry[]];

const NAMES_IN_TITLE = 3;

const idOf = ({series, when}: Entry): string => `${series.kind}-${when}`;

function take(series: Series): Entry[] {
  const {done, value} = series.slots.next();
  return done ? [] : [{day: value.day, when: value.when, series}];
}

/** Every notification that these would ever make, soonest first. */
function* batches(firsts: Entry[]): Generator<Batch> {
  let heads = firsts;
  while (heads.length > 0) {
    const {when, series} = heads.reduce((a, b) => (b.when < a.when ? b : a));
    const joins = (entry: Entry): boolean =>
      entry.when === when && entry.series.kind === series.kind;
    yield heads.filter(joins) as Batch;
    heads = heads.flatMap(entry => (joins(entry) ? take(entry.series) : entry));
  }
}

/** "Front, Side and Back", or "Front, Side and 3 more". */
function namesText(names: string[]): string {
  const shown = names.slice(0, Math.min(names.length, NAMES_IN_TITLE) - 1);
  const rest = names.slice(shown.length);
  return `${shown.join(', ')} and ${rest.length > 1 ? `${rest.length} more` : rest[0]}`;
}

function payloadOf(batch: Batch, {appLock}: Settings): ReminderPayload {
  const all = batch.map(({series, day}) => series.payloadOn(day));
  if (all.length === 1) return all[0]!;
  return {
    ...all[0]!,
    others: all.slice(1).map(each => each.subject),
    title: appLock ? UNNAMED_TITLE : namesText(all.map(each => each.title)),
    body: `Time for ${counted(all.length, 'photo')}.`,
  };
}

/**
 * Everything that should be pending, soonest first. Each series gets its next
 * reminder, and what room is left goes to the soonest of the rest.
 */
export function planReminders(inputs: PlanInputs): Reminder[] {
  const extras = [...summarySeries(inputs), ...backupSeries(inputs)].flatMap(
    take,
  );
  const photos = photoSeries(inputs).flatMap(take);
  const nexts = [...extras, ...[...photos].sort((a, b) => a.when - b.when)];
  const places = new Set([...new Set(nexts.map(idOf))].slice(0, MAX_PENDING));

  const plan: Reminder[] = [];
  let lastBeforeGap: Reminder | undefined;
  for (const batch of batches([...extras, ...photos])) {
    const id = idOf(batch[0]);
    if (places.size < MAX_PENDING) places.add(id);
    if (places.has(id)) {
      const payload = payloadOf(batch, inputs.settings);
      plan.push({id, when: batch[0].when, payload});
    } else {
      lastBeforeGap ??= plan.at(-1);
    }
    if (plan.length === MAX_PENDING) break;
  }

  // A monthly project's next reminder can lie weeks after the daily ones have
  // run out, so the last one before any is left out must ask too.
  for (const closing of new Set([lastBeforeGap, plan.at(-1)])) {
    if (closing) closing.payload.body += ` ${KEEP_GOING}`;
  }
  return plan;
}

/** Those of a reminder's projects that still exist, in the order they are shot. */
export function projectsOf(
  {subject, others = []}: ReminderTarget,
  projects: ProjectSummary[],
): ProjectSummary[] {
  const ids = new Set([subject, ...others]);
  return projects.filter(({id}) => ids.has(id)).sort(byCreation);
}

/** Whether a reminder whose time has come still says something true. */
export function stillApplies(
  {when, payload}: Reminder,
  {projects, settings, moment}: PlanInputs,
): boolean {
  switch (payload.kind) {
    case 'test':
      return moment.now - when < LATE_DELIVERY_MS;
    case 'summary':
      return settings.summaryOn;
    case 'backup': {
      const savedAt = settings.lastBackupAt ?? 0;
      return savedAt < when || savedAt > moment.now;
    }
    case 'photo': {
      if (settings.appLock && payload.title !== UNNAMED_TITLE) return false;
      const day = localDay(when, moment);
      return projectsOf(payload, projects).some(project => {
        const cadence = photoCadence(project, moment);
        return cadence && (dueDayOf(cadence) ?? day) <= day;
      });
    }
  }
}

export function sameReminder(a: Reminder, b: Reminder): boolean {
  const facts = ({id, when, payload}: Reminder): string =>
    JSON.stringify([
      id,
      when,
      payload.title,
      payload.body,
      payload.subject,
      payload.others ?? [],
    ]);
  return a.id === b.id && facts(a) === facts(b);
}
