import {type ReactElement, useState} from 'react';

import Button from '@/components/common/Button';
import FooterBar from '@/components/common/FooterBar';
import Ground from '@/components/common/Ground';
import IconButton from '@/components/common/IconButton';
import TopBar from '@/components/common/TopBar';
import SeriesFailure from '@/components/photo/SeriesFailure';
import {goBack} from '@/hooks/common/navigation';
import {useAddPhotos} from '@/hooks/project/useAddPhotos';
import {useProjectActions} from '@/hooks/project/useProjectActions';
import type {ProjectSummary} from '@/types/records';
import {grouped} from '@/utils/text';

import DeleteProjectSheet from './DeleteProjectSheet';
import FinishedSheet from './FinishedSheet';
import PhotoGrid from './PhotoGrid';
import ProjectHeading from './ProjectHeading';
import ProjectMenu from './ProjectMenu';

type Props = {project: ProjectSummary};

export default function ProjectDetail({project}: Props): ReactElement {
  const [sheet, setSheet] = useState<'menu' | 'delete' | null>(null);
  const actions = useProjectActions();
  const add = useAddPhotos(project, actions);
  const sheetProps = {project, actions, onClose: () => setSheet(null)};
  return (
    <Ground>
      <TopBar onBack={goBack}>
        <IconButton
          label="Project menu"
          icon="ellipsis-horizontal"
          onPress={() => setSheet('menu')}
        />
      </TopBar>
      <SeriesFailure projectId={project.id} />
      <PhotoGrid
        project={project}
        header={
          <ProjectHeading
            project={project}
            error={sheet ? null : actions.error}
            onImport={add.import}
          />
        }
      />
      <FooterBar label="Photos" figure={grouped(project.photoCount)}>
        <Button kind="pill" icon="camera" label="Camera" onPress={add.camera} />
      </FooterBar>
      {sheet === 'menu' && (
        <ProjectMenu {...sheetProps} onDelete={() => setSheet('delete')} />
      )}
      {sheet === 'delete' && <DeleteProjectSheet {...sheetProps} />}
      {add.offer && <FinishedSheet {...add.offer} />}
    </Ground>
  );
}
