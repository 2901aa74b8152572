import type {ReactElement} from 'react';
import {View} from 'react-native';

import DateTimeField from '@/components/common/DateTimeField';
import Notice from '@/components/common/Notice';
import SwitchRow from '@/components/common/SwitchRow';
import {DAY_MS} from '@/constants/limits';
import {useNextReminder} from '@/hooks/reminders/useNextReminder';
import {useNotifyPermission} from '@/hooks/reminders/useNotifyPermission';
import {timeOfDay, wallTimeOn} from '@/rules/reminders/reminderTimes';
import type {ProjectDraft, ProjectSummary} from '@/types/records';

import PermissionNotice from './PermissionNotice';
import TestReminder from './TestReminder';

type Props = {
  draft: ProjectDraft;
  project?: ProjectSummary;
  problem?: string;
  onChange(changes: Partial<ProjectDraft>): void;
};

// The picker needs a date. On this one no clocks changed, so every time exists.
const PICKER_DAY = Date.UTC(2021, 0, 12) / DAY_MS;

export default function ReminderFields({
  draft,
  project,
  problem,
  onChange,
}: Props): ReactElement {
  const access = useNotifyPermission();
  const next = useNextReminder(draft, project);
  const possible = draft.frequency !== 'none';
  const on = possible && draft.reminderOn;
  const blocked = on && access.permission !== 'granted';
  const toggle = async (wanted: boolean): Promise<void> =>
    onChange({reminderOn: wanted && (await access.ask())});

  return (
    <View className="gap-3">
      <SwitchRow
        label="Reminders"
        explanation={blocked ? 'Paused until notifications are allowed.' : next}
        value={on}
        disabled={!possible}
        onChange={wanted => void toggle(wanted)}
      />
      {/* A half-typed time blocks Save, so it stays in view until it is whole. */}
      {(on || problem) && (
        <DateTimeField
          label="Reminder time"
          mode="time"
          value={wallTimeOn(PICKER_DAY, draft.reminderTime)}
          onChange={time => onChange({reminderTime: timeOfDay(time)})}
        />
      )}
      <Notice alert text={problem} />
      {possible && <PermissionNotice access={access} on={on} />}
      {on && !blocked && <TestReminder />}
      {on && <Notice text={access.caveat} />}
    </View>
  );
}
