import type {ReactElement} from 'react';

import ProjectCalendar from '@/components/calendar/ProjectCalendar';
import WithProject from '@/components/shell/WithProject';

export default function CalendarScreen(): ReactElement {
  return <WithProject view={ProjectCalendar} />;
}
