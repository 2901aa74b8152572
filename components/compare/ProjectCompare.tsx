import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import Ground from '@/components/common/Ground';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import Spinner from '@/components/common/Spinner';
import {goBack} from '@/hooks/navigation';
import {useComparison} from '@/hooks/useComparison';
import {reloadJournal} from '@/store/journalStore';
import type {ProjectSummary} from '@/types/records';

import CompareDesk from './CompareDesk';
import TooFewPhotos from './TooFewPhotos';

type Props = {project: ProjectSummary};

export default function ProjectCompare({project}: Props): ReactElement {
  const {choice, error, controls} = useComparison(project);
  const onBack = (): void => goBack(`/project/${project.id}`);

  if (!project.first || project.photoCount < 2) {
    return <TooFewPhotos project={project} onBack={onBack} />;
  }
  if (error) {
    return (
      <Page title="Compare" onBack={onBack}>
        <Notice alert text={error}>
          <Button kind="link" label="Retry" onPress={reloadJournal} />
        </Notice>
      </Page>
    );
  }
  return (
    <Ground wide>
      {choice ? (
        <CompareDesk
          project={project}
          first={project.first}
          choice={choice}
          controls={controls}
          onBack={onBack}
        />
      ) : (
        <Spinner label="Opening the comparison" />
      )}
    </Ground>
  );
}
