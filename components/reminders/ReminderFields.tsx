import type {ReactElement} from 'react';

import SwitchRow from '@/components/common/SwitchRow';
import type {ProjectDraft, ProjectSummary} from '@/types/records';

type Props = {
  draft: ProjectDraft;
  project?: ProjectSummary;
  problem?: string;
  onChange(changes: Partial<ProjectDraft>): void;
};

export default function ReminderFields({draft, onChange}: Props): ReactElement {
  return (
    <SwitchRow
      label="Reminders"
      explanation=""
      value={draft.reminderOn}
      onChange={reminderOn => onChange({reminderOn})}
    />
  );
}
