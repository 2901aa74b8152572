import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Field from '@/components/common/Field';
import Notice from '@/components/common/Notice';
import Sheet from '@/components/common/Sheet';
import type {ProjectActions} from '@/hooks/project/useProjectActions';
import {namesProject} from '@/rules/project/projects';
import type {ProjectSummary} from '@/types/records';
import {counted} from '@/utils/text';

type Props = {
  project: ProjectSummary;
  actions: ProjectActions;
  onClose(): void;
};

export default function DeleteProjectSheet({
  project,
  actions,
  onClose,
}: Props): ReactElement {
  const [typed, setTyped] = useState('');
  return (
    <Sheet
      title="Delete this project?"
      message={`This removes it and its ${counted(project.photoCount, 'photo')} for good. To confirm, type its name: ${project.name}`}
      onClose={onClose}
    >
      <View className="gap-4 px-6 pb-4">
        <Field
          label="Project name"
          autoCorrect={false}
          autoCapitalize="none"
          value={typed}
          onChangeText={setTyped}
        />
        <Notice alert text={actions.error} />
        <Button
          kind="danger"
          label="Delete project"
          busy={actions.busy}
          disabled={!namesProject(typed, project.name)}
          onPress={() => actions.remove(project)}
        />
      </View>
    </Sheet>
  );
}
