import {router} from 'expo-router';
import type {ReactElement} from 'react';

import Sheet from '@/components/common/Sheet';
import SheetRow from '@/components/common/SheetRow';
import type {ProjectActions} from '@/hooks/project/useProjectActions';
import type {ProjectSummary} from '@/types/records';

type Props = {
  project: ProjectSummary;
  actions: ProjectActions;
  onDelete(): void;
  onClose(): void;
};

export default function ProjectMenu({
  project,
  actions,
  onDelete,
  onClose,
}: Props): ReactElement {
  const choose = (action: (project: ProjectSummary) => void) => (): void => {
    onClose();
    action(project);
  };
  return (
    <Sheet title={project.name} onClose={onClose}>
      <SheetRow
        icon="pin-outline"
        label={project.pinned ? 'Unpin' : 'Pin'}
        onPress={choose(actions.togglePin)}
      />
      {project.status === 'active' ? (
        <SheetRow
          icon="archive-outline"
          label="Move to Memories"
          onPress={choose(actions.moveToMemories)}
        />
      ) : (
        <SheetRow
          icon="arrow-undo-outline"
          label="Restore to active"
          onPress={choose(actions.restoreToActive)}
        />
      )}
      <SheetRow
        icon="create-outline"
        label="Edit"
        onPress={choose(({id}) => router.navigate(`/project/${id}/edit`))}
      />
      <SheetRow
        icon="trash-outline"
        label="Delete"
        tone="danger"
        onPress={onDelete}
      />
    </Sheet>
  );
}
