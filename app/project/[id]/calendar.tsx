import type {ReactElement} from 'react';

import WithProject from '@/components/shell/WithProject';
import {screenNamed} from '@/components/shell/screenNamed';

const ProjectCalendar = screenNamed('ProjectCalendar');

export default function CalendarScreen(): ReactElement {
  return <WithProject view={ProjectCalendar} />;
}
