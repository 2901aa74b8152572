import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import DiscardSheet from '@/components/common/DiscardSheet';
import Field from '@/components/common/Field';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import ReminderFields from '@/components/reminders/ReminderFields';
import {NAME_MAX_CHARS, NOTE_MAX_CHARS} from '@/constants/limits';
import {goBack} from '@/hooks/common/navigation';
import {useProjectEditor} from '@/hooks/editor/useProjectEditor';
import {useTierAllows} from '@/hooks/paywall/useAllowance';
import type {ProjectSummary} from '@/types/records';

import FrequencyFields from './FrequencyFields';

type Props = {project?: ProjectSummary};

export default function ProjectEditor({project}: Props): ReactElement {
  const {draft, problems, change, save, saving, guard, attempt} =
    useProjectEditor(project);
  const atLimit = !useTierAllows('projects') && !project && !saving.busy;
  return (
    <Page
      title={project ? 'Edit project' : 'New project'}
      onBack={() => goBack(project ? `/project/${project.id}` : '/')}
      attempt={attempt}
      footer={
        <>
          <Notice alert text={saving.error} />
          <Button label="Save" busy={saving.busy} onPress={save} />
        </>
      }
    >
      {atLimit && (
        <Notice text="Both free projects are in use. To save this one, you can move one of them to Memories or get Premium." />
      )}
      <Field
        label="Name"
        placeholder="Beard, fern, kitchen…"
        value={draft.name}
        limit={NAME_MAX_CHARS}
        problem={problems.name}
        onChangeText={name => change({name})}
      />
      <FrequencyFields
        draft={draft}
        problem={problems.frequencyDays}
        onChange={change}
      />
      <ReminderFields
        draft={draft}
        project={project}
        problem={problems.reminderTime}
        onChange={change}
      />
      <Field
        label="Note"
        placeholder="Where you stand, and what the light is like"
        multiline
        value={draft.note}
        limit={NOTE_MAX_CHARS}
        problem={problems.note}
        onChangeText={note => change({note})}
      />
      <DiscardSheet title="Discard your changes?" guard={guard} />
    </Page>
  );
}
