import {type ReactElement, useState} from 'react';

import HomeFrame from '@/components/home/HomeFrame';
import ProjectList from '@/components/home/ProjectList';
import type {Project} from '@/types/records';

export default function HomeScreen(): ReactElement {
  const [tab, setTab] = useState<Project['status']>('active');
  return (
    <HomeFrame tab={tab} onTab={setTab}>
      <ProjectList key={tab} status={tab} />
    </HomeFrame>
  );
}
