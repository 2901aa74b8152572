import type {ReactElement} from 'react';

import Ground from '@/components/common/Ground';
import Spinner from '@/components/common/Spinner';
import Unreadable from '@/components/shell/Unreadable';
import {goBack} from '@/hooks/common/navigation';
import {useComparison} from '@/hooks/compare/useComparison';
import type {ProjectSummary} from '@/types/records';

import CompareView from './CompareView';
import TooFewPhotos from './TooFewPhotos';

type Props = {project: ProjectSummary};

export default function ProjectCompare({project}: Props): ReactElement {
  const read = useComparison(project);
  const {value: choice, controls} = read;
  const onBack = (): void => goBack(`/project/${project.id}`);

  if (!project.first || project.photoCount < 2) {
    return <TooFewPhotos project={project} onBack={onBack} />;
  }
  if (read.error) return <Unreadable title="Compare" read={read} />;
  return (
    <Ground wide>
      {choice ? (
        <CompareView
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
