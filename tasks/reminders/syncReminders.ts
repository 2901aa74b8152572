import {LATE_DELIVERY_MS, MIN_LEAD_MS} from '@/constants/reminders';
import {
  planReminders,
  sameReminder,
  stillApplies,
} from '@/rules/reminders/reminderPlan';
import {nowArmed, type PlanInputs} from '@/rules/reminders/reminderSeries';
import {type Armed, momentOf} from '@/rules/reminders/reminderTimes';
import {currentAllowance} from '@/tasks/paywall/entitlement';
import {
  readSettings,
  readValue,
  writeValue,
} from '@/tasks/settings/storedValues';
import type {Reminder} from '@/types/notifier';
import type {Services} from '@/types/services';
import {createQueue} from '@/utils/async';

const ARMED_KEY = 'remindersArmed';

const inTurn = createQueue();

async function readInputs(services: Services): Promise<PlanInputs> {
  const [projects, settings, {extras}, {armed}] = await Promise.all([
    services.db.projects.summaries(undefined, services.clock.now()),
    readSettings(services),
    currentAllowance(services),
    readValue(services, ARMED_KEY, {armed: {} as Armed}),
  ]);
  return {
    projects,
    settings,
    extras,
    armed: armed ?? {},
    moment: momentOf(services.clock),
  };
}

function onItsWay(reminder: Reminder, inputs: PlanInputs): boolean {
  const late = inputs.moment.now - reminder.when;
  const outsidePlan = late >= 0 || reminder.payload.kind === 'test';
  return (
    outsidePlan && late < LATE_DELIVERY_MS && stillApplies(reminder, inputs)
  );
}

async function applyPlan(services: Services, renew: boolean): Promise<Armed> {
  const {notifier, clock} = services;
  const [permission, pending, delivered] = await Promise.all([
    notifier.permission(),
    notifier.pending(),
    notifier.delivered(),
  ]);
  const inputs = await readInputs(services);
  const plan = planReminders(inputs);

  // One refusal must not cost the other projects their reminders.
  const failures: unknown[] = [];
  const note = (error: unknown): void => void failures.push(error);

  // Cancelling comes first, so that the device's limit is never passed.
  for (const old of pending) {
    const wanted = plan.some(reminder => sameReminder(reminder, old));
    if (wanted || onItsWay(old, inputs)) continue;
    await notifier.cancel(old.id).catch(note);
  }
  for (const reminder of permission === 'granted' ? plan : []) {
    const {id, when, payload} = reminder;
    const held = !renew && pending.some(old => sameReminder(reminder, old));
    if (held || when - clock.now() < MIN_LEAD_MS) continue;
    await notifier.schedule(id, when, payload).catch(note);
  }
  for (const shown of delivered) {
    if (stillApplies(shown, inputs)) continue;
    await notifier.dismiss(shown.id).catch(note);
  }
  if (failures.length > 0) throw failures[0];

  // Until its reminders are really set, a cadence stays new, and so catches up.
  const armed = permission === 'granted' ? nowArmed(inputs) : {};
  if (JSON.stringify(armed) !== JSON.stringify(inputs.armed)) {
    await writeValue(services, ARMED_KEY, {armed});
  }
  return armed;
}

/**
 * Brings the device into line with the plan. Runs take turns, and each reads
 * the journal in its own. `renew` also sets again what is listed as pending:
 * a force stop on Android drops the alarms but leaves the list.
 */
export function syncReminders(
  services: Services,
  {renew = false} = {},
): Promise<Armed> {
  return inTurn(() => applyPlan(services, renew));
}
