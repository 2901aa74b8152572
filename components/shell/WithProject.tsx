import type {ComponentType, ReactElement} from 'react';

import {useRouteProject} from '@/hooks/project/useRouteProject';
import type {ProjectSummary} from '@/types/records';

import Missing from './Missing';

type Props = {view: ComponentType<{project: ProjectSummary}>};

/** Gives a view the route's project, or a way home when that is gone. */
export default function WithProject({view: ProjectView}: Props): ReactElement {
  const project = useRouteProject();
  return project ? (
    <ProjectView key={project.id} project={project} />
  ) : (
    <Missing thing="project" />
  );
}
