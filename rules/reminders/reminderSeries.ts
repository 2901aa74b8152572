import {DAY_MS} from '@/constants/limits';
import {BACKUP_TIME, SUMMARY_TIME, UNNAMED_TITLE} from '@/constants/reminders';
import {epochDayOf} from '@/rules/photo/days';
import {byCreation} from '@/rules/project/due';
import type {ReminderPayload, ReminderTarget} from '@/types/notifier';
import type {ProjectSummary, Settings} from '@/types/records';
import type {EpochDay} from '@/types/time';
import {monthText} from '@/utils/dateText';
import {counted} from '@/utils/text';
import {midnightOf} from '@/utils/wallTime';

import {
  type Armed,
  armedAt,
  type Cadence,
  cadenceKey,
  firstOfMonth,
  localDay,
  type Moment,
  periodDays,
  photoCadence,
  reminderSlots,
  type Slot,
  slotsAhead,
} from './reminderTimes';

export type PlanInputs = {
  projects: ProjectSummary[];
  settings: Settings;
  /** Whether the tier includes the summary and the backup reminder. */
  extras: boolean;
  armed: Armed;
  moment: Moment;
};

/** The endless run of reminders about one thing. */
export type Series = {
  kind: ReminderTarget['kind'];
  slots: Iterator<Slot>;
  payloadOn(day: EpochDay): ReminderPayload;
};

function backupCadence({
  projects,
  settings,
  extras,
  moment,
}: PlanInputs): Cadence | null {
  const {backupReminderDays: frequencyDays, lastBackupAt} = settings;
  if (!extras || !frequencyDays || projects.length === 0) return null;
  const since =
    lastBackupAt ?? Math.min(...projects.map(each => each.createdAt));
  return {
    subject: 'backup',
    rhythm: {frequency: 'everyNDays', frequencyDays},
    // A date ahead came from a wrong clock, and says nothing of the backup's age.
    since: since > moment.now ? null : localDay(since, moment),
    time: BACKUP_TIME,
    repeatsNextDay: false,
  };
}

/** What to keep for the next plan: every cadence that is on, and no other. */
export function nowArmed(inputs: PlanInputs): Armed {
  const {projects, armed, moment} = inputs;
  return Object.fromEntries(
    [backupCadence(inputs), ...projects.map(each => photoCadence(each, moment))]
      .filter(cadence => cadence !== null)
      .map(cadence => [cadenceKey(cadence), armedAt(cadence, armed, moment)]),
  );
}

export function photoSeries({
  projects,
  settings,
  armed,
  moment,
}: PlanInputs): Series[] {
  return [...projects].sort(byCreation).flatMap(project => {
    const cadence = photoCadence(project, moment);
    if (!cadence) return [];
    const {id, name, first} = project;
    const payloadOn = (day: EpochDay): ReminderPayload => ({
      kind: 'photo',
      subject: id,
      title: settings.appLock ? UNNAMED_TITLE : name,
      body:
        first && cadence.since !== null
          ? `Time for the Day ${day - epochDayOf(first) + 1} photo.`
          : 'Time for the first photo, Day 1.',
    });
    return {
      kind: 'photo',
      slots: reminderSlots(cadence, armed, moment),
      payloadOn,
    };
  });
}

export function summarySeries({
  settings,
  extras,
  moment,
}: PlanInputs): Series[] {
  if (!extras || !settings.summaryOn) return [];
  const monthly = {frequency: 'monthly', frequencyDays: null} as const;
  const today = localDay(moment.now, moment);
  const days = periodDays(firstOfMonth(today), monthly, 0, today);
  const payloadOn = (day: EpochDay): ReminderPayload => ({
    kind: 'summary',
    subject: new Date((day - 1) * DAY_MS).toISOString().slice(0, 7),
    title: 'Your monthly summary',
    body: `See what changed in ${monthText(midnightOf(day - 1))}.`,
  });
  const slots = slotsAhead(days, SUMMARY_TIME, moment);
  return [{kind: 'summary', slots, payloadOn}];
}

export function backupSeries(inputs: PlanInputs): Series[] {
  const cadence = backupCadence(inputs);
  if (!cadence) return [];
  const {settings, armed, moment} = inputs;
  const bodyOn = (day: EpochDay): string => {
    if (settings.lastBackupAt === null)
      return 'Your photos have no backup yet.';
    return cadence.since === null
      ? 'Keep a fresh copy of your photos.'
      : `Your last backup was ${counted(day - cadence.since, 'day')} ago.`;
  };
  const payloadOn = (day: EpochDay): ReminderPayload => ({
    kind: 'backup',
    subject: '',
    title: 'Time to back up',
    body: bodyOn(day),
  });
  return [
    {kind: 'backup', slots: reminderSlots(cadence, armed, moment), payloadOn},
  ];
}
