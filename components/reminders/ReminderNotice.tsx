import type {ReactElement} from 'react';

import type {ProjectSummary} from '@/types/records';

type Props = {project: ProjectSummary};

export default function ReminderNotice({project}: Props): ReactElement | null {
  return project.reminderOn ? <></> : null;
}
