import {type ReactElement, useState} from 'react';

import Ground from '@/components/common/Ground';
import ToastSlot from '@/components/common/ToastSlot';
import SeriesFailure from '@/components/photo/SeriesFailure';
import {useAddPhotos} from '@/hooks/project/useAddPhotos';
import {useProjectActions} from '@/hooks/project/useProjectActions';
import {useSelection} from '@/hooks/project/useSelection';
import type {ProjectSummary} from '@/types/records';

import DeleteProjectSheet from './DeleteProjectSheet';
import FinishedSheet from './FinishedSheet';
import FirstPhotoInvitation from './FirstPhotoInvitation';
import PhotoGrid from './PhotoGrid';
import ProjectBar from './ProjectBar';
import ProjectHeading from './ProjectHeading';
import ProjectMenu from './ProjectMenu';
import ProjectTools from './ProjectTools';
import SelectionTools from './SelectionTools';

type Props = {project: ProjectSummary};

export default function ProjectDetail({project}: Props): ReactElement {
  const [sheet, setSheet] = useState<'menu' | 'delete' | null>(null);
  const actions = useProjectActions();
  const add = useAddPhotos(project, actions);
  const [selection, selecting] = useSelection(project.id);
  const {first} = project;
  const sheetProps = {project, actions, onClose: () => setSheet(null)};
  const head = (
    <ProjectHeading project={project} error={sheet ? null : actions.error} />
  );

  return (
    <Ground>
      <ProjectBar
        project={project}
        selection={selection}
        onMenu={() => setSheet('menu')}
      />
      <SeriesFailure projectId={project.id} />
      {first ? (
        <PhotoGrid
          project={project}
          first={first}
          selection={selection}
          header={head}
        />
      ) : (
        <FirstPhotoInvitation header={head} onCamera={add.camera} />
      )}
      <ToastSlot />
      {selecting ? (
        <SelectionTools project={project} selection={selection} />
      ) : (
        <ProjectTools
          project={project}
          onCamera={add.camera}
          onImport={add.import}
        />
      )}
      {sheet === 'menu' && (
        <ProjectMenu {...sheetProps} onDelete={() => setSheet('delete')} />
      )}
      {sheet === 'delete' && <DeleteProjectSheet {...sheetProps} />}
      {add.offer && <FinishedSheet {...add.offer} />}
    </Ground>
  );
}
