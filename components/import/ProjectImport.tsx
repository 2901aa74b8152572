import type {ReactElement} from 'react';

import DiscardSheet from '@/components/common/DiscardSheet';
import JobProgress from '@/components/common/JobProgress';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import {goBack} from '@/hooks/common/navigation';
import {useImportScreen} from '@/hooks/import/useImportScreen';
import type {ProjectSummary} from '@/types/records';

import Arrivals from './Arrivals';
import GalleryWait from './GalleryWait';
import ImportReview from './ImportReview';

type Props = {project: ProjectSummary};

export default function ProjectImport({project}: Props): ReactElement {
  const {session, job, fetched, outcome, guard} = useImportScreen(project.id);
  const onBack = (): void => goBack(`/project/${project.id}`);
  return (
    <>
      {job.busy ? (
        <Page title="Importing" subtitle={project.name} onBack={onBack}>
          <JobProgress words="Adding your photos" noun="photo" job={job} />
          <Arrivals session={session} total={job.total} />
          <Notice text="Keep the app open. If you cancel, you keep the photos that have come this far." />
        </Page>
      ) : fetched !== null ? (
        <Page title="Importing" subtitle={project.name} onBack={onBack}>
          <GalleryWait fetched={fetched} onCancel={session.picking.abandon} />
        </Page>
      ) : (
        outcome && (
          <ImportReview
            project={project}
            session={session}
            outcome={outcome}
            onBack={onBack}
          />
        )
      )}
      <DiscardSheet
        title="Stop this import?"
        message="Photos that are already in will stay. The others are still in your gallery."
        leaveLabel="Stop import"
        stayLabel="Carry on"
        guard={guard}
      />
    </>
  );
}
