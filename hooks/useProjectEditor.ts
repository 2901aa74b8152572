import {router} from 'expo-router';
import {useState} from 'react';

import {DEFAULT_DRAFT} from '@/constants/defaults';
import {
  type DraftProblems,
  draftProblems,
  firstProblem,
  tidyDraft,
} from '@/rules/projects';
import {changeJournal} from '@/store/journalStore';
import {createProject, editProject} from '@/tasks/projects';
import type {Project, ProjectDraft} from '@/types/records';

import {goBack} from './navigation';
import {type Action, useAction} from './useAction';
import {type LeaveGuard, useLeaveGuard} from './useLeaveGuard';

type ProjectEditor = {
  draft: ProjectDraft;
  problems: DraftProblems;
  change(changes: Partial<ProjectDraft>): void;
  save(): void;
  saving: Action;
  guard: LeaveGuard;
};

export function useProjectEditor(project?: Project): ProjectEditor {
  const [initial] = useState(() => tidyDraft(project ?? DEFAULT_DRAFT));
  const [draft, setDraft] = useState(initial);
  const [tried, setTried] = useState(false);
  const [saved, setSaved] = useState(false);
  const saving = useAction();
  const guard = useLeaveGuard(
    JSON.stringify(tidyDraft(draft)) !== JSON.stringify(initial),
  );

  const write = async (): Promise<void> => {
    const id = await changeJournal(services =>
      project
        ? editProject(services, project.id, draft).then(() => project.id)
        : createProject(services, draft),
    );
    setSaved(true);
    guard.release();
    if (project) goBack(`/project/${id}`);
    else router.replace(`/project/${id}`);
  };

  const problems = draftProblems(draft);
  return {
    draft,
    // An empty name is no fault until Save is pressed.
    problems: tried || draft.name ? problems : {...problems, name: undefined},
    change: changes => setDraft(old => ({...old, ...changes})),
    save() {
      setTried(true);
      if (!saved && !firstProblem(draft)) saving.run(write);
    },
    saving,
    guard,
  };
}
