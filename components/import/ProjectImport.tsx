import type {ReactElement} from 'react';

import Sheet from '@/components/common/Sheet';
import SheetRow from '@/components/common/SheetRow';
import {goBack} from '@/hooks/navigation';
import {useImportScreen} from '@/hooks/useImportScreen';
import {useImportStore} from '@/store/importStore';
import type {ProjectSummary} from '@/types/records';

import ImportProgress from './ImportProgress';
import ImportReview from './ImportReview';

type Props = {project: ProjectSummary};

export default function ProjectImport({project}: Props): ReactElement {
  const guard = useImportScreen(project.id);
  const phase = useImportStore(state => state.phase);
  const onBack = (): void => goBack(`/project/${project.id}`);
  return (
    <>
      {phase === 'review' && (
        <ImportReview projectId={project.id} onBack={onBack} />
      )}
      {(phase === 'working' || phase === 'stopping') && (
        <ImportProgress projectName={project.name} onBack={onBack} />
      )}
      {guard.asking && (
        <Sheet
          title="Stop this import?"
          message="Photos that are already in will stay. The others are still in your gallery."
          closeLabel="Carry on"
          onClose={guard.stay}
        >
          <SheetRow label="Stop import" tone="danger" onPress={guard.leave} />
        </Sheet>
      )}
    </>
  );
}
