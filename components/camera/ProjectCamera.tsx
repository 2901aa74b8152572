import {Redirect} from 'expo-router';
import type {ReactElement} from 'react';

import type {ProjectSummary} from '@/types/records';

import CameraStage from './CameraStage';

type Props = {project: ProjectSummary};

/** A link to the camera of a project in Memories opens the project instead. */
export default function ProjectCamera({project}: Props): ReactElement {
  return project.status === 'active' ? (
    <CameraStage project={project} />
  ) : (
    <Redirect href={`/project/${project.id}`} />
  );
}
