import {DAY_MS} from '@/constants/limits';
import {
  BACKUP_TIME,
  KEEP_GOING,
  MAX_PENDING,
  SUMMARY_TIME,
  UNNAMED_TITLE,
} from '@/constants/reminders';
import {epochDayOf} from '@/rules/photo/days';
import type {Reminder, ReminderPayload} from '@/types/notifier';
import type {ProjectSummary, Settings} from '@/types/records';
import type {EpochDay} from '@/types/time';
import {monthText} from '@/utils/dateText';
import {counted} from '@/utils/text';
import {midnightOf} from '@/utils/wallTime';

import {
  localDay,
  type Moment,
  periodDays,
  photoSlots,
  remindedFrom,
  type Slot,
  slotsAhead,
} from './reminderTimes';

export type PlanInputs = {
  projects: ProjectSummary[];
  settings: Settings;
  /** Whether the tier includes the summary and the backup reminder. */
  extras: boolean;
  moment: Moment;
};

/** The endless run of reminders about one thing. */
type Series = {
  name: string;
  slots: Iterator<Slot>;
  payloadOn(day: EpochDay): ReminderPayload;
};

type Entry = Slot & {series: Series};

const isoDate = (day: EpochDay): string =>
  new Date(day * DAY_MS).toISOString().slice(0, 10);

function photoSeries(
  project: ProjectSummary,
  {settings, moment}: PlanInputs,
): Series {
  const {id, name, first} = project;
  return {
    name: `photo-${id}`,
    slots: photoSlots(project, moment),
    payloadOn: day => ({
      kind: 'photo',
      subject: id,
      title: settings.appLock ? UNNAMED_TITLE : name,
      body: first
        ? `Time for the Day ${day - epochDayOf(first) + 1} photo.`
        : 'Time for the first photo, Day 1.',
    }),
  };
}

function summarySeries({settings, extras, moment}: PlanInputs): Series[] {
  if (!extras || !settings.summaryOn) return [];
  const monthly = {frequency: 'monthly', frequencyDays: null} as const;
  const today = localDay(moment.now, moment);
  const firstOfMonth = today - new Date(today * DAY_MS).getUTCDate() + 1;
  const days = periodDays(firstOfMonth, monthly, 0, today);
  const payloadOn = (day: EpochDay): ReminderPayload => ({
    kind: 'summary',
    subject: isoDate(day - 1).slice(0, 7),
    title: 'Your monthly summary',
    body: `See what changed in ${monthText(midnightOf(day - 1))}.`,
  });
  const slots = slotsAhead(days, SUMMARY_TIME, moment);
  return [{name: 'summary', slots, payloadOn}];
}

function backupSeries(inputs: PlanInputs): Series[] {
  const {projects, settings, extras, moment} = inputs;
  const {backupReminderDays: frequencyDays, lastBackupAt} = settings;
  if (!extras || !frequencyDays || projects.length === 0) return [];
  const since = localDay(
    lastBackupAt ?? Math.min(...projects.map(each => each.createdAt)),
    moment,
  );
  const rhythm = {frequency: 'everyNDays', frequencyDays} as const;
  const days = periodDays(since, rhythm, 1, localDay(moment.now, moment));
  const payloadOn = (day: EpochDay): ReminderPayload => ({
    kind: 'backup',
    subject: '',
    title: 'Time to back up',
    body:
      lastBackupAt === null
        ? 'Your photos have no backup yet.'
        : `Your last backup was ${counted(day - since, 'day')} ago.`,
  });
  const slots = slotsAhead(days, BACKUP_TIME, moment);
  return [{name: 'backup', slots, payloadOn}];
}

function take(series: Series): Entry[] {
  const next = series.slots.next();
  return next.done ? [] : [{...next.value, series}];
}

// Ties go by name, so that pinning or renaming a project moves nothing.
const soonestFirst = (a: Entry, b: Entry): number =>
  a.when - b.when || (a.series.name < b.series.name ? -1 : 1);

/**
 * Everything that should be pending, soonest first. Each series gets its next
 * reminder, and what room is left goes to the soonest of the rest.
 */
export function planReminders(inputs: PlanInputs): Reminder[] {
  const firsts = [
    ...[...summarySeries(inputs), ...backupSeries(inputs)].flatMap(take),
    ...inputs.projects
      .flatMap(project => take(photoSeries(project, inputs)))
      .sort(soonestFirst),
  ];
  const chosen = firsts.slice(0, MAX_PENDING);
  const waiting = [
    ...firsts.slice(MAX_PENDING),
    ...chosen.flatMap(entry => take(entry.series)),
  ].sort(soonestFirst);
  while (chosen.length < MAX_PENDING) {
    const entry = waiting.shift();
    if (!entry) break;
    chosen.push(entry);
    waiting.push(...take(entry.series));
    waiting.sort(soonestFirst);
  }
  chosen.sort(soonestFirst);

  // A monthly project's next reminder can lie weeks after the daily ones have
  // run out, so the last one before any is left out must ask too.
  const [gap] = waiting;
  const beforeGap = chosen.filter(entry => gap && soonestFirst(entry, gap) < 0);
  const closing = [beforeGap.at(-1), chosen.at(-1)];
  return chosen.map(entry => {
    const {series, day, when} = entry;
    const payload = series.payloadOn(day);
    if (closing.includes(entry)) payload.body += ` ${KEEP_GOING}`;
    return {id: `${series.name}-${isoDate(day)}`, when, payload};
  });
}

/** Whether a reminder whose time has come still says something true. */
export function stillApplies(
  {when, payload}: Reminder,
  {projects, settings, moment}: PlanInputs,
): boolean {
  if (payload.kind === 'summary') return settings.summaryOn;
  if (payload.kind === 'backup') return (settings.lastBackupAt ?? 0) < when;
  const project = projects.find(({id}) => id === payload.subject);
  if (!project) return false;
  if (settings.appLock && payload.title !== UNNAMED_TITLE) return false;
  const due = remindedFrom(project, moment);
  return due !== null && due <= localDay(when, moment);
}

export function sameReminder(a: Reminder, b: Reminder): boolean {
  return (
    a.id === b.id &&
    a.when === b.when &&
    a.payload.title === b.payload.title &&
    a.payload.body === b.payload.body
  );
}
