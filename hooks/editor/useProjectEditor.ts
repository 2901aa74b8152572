import {router} from 'expo-router';
import {useState} from 'react';

import {DEFAULT_DRAFT} from '@/constants/defaults';
import {goBack} from '@/hooks/common/navigation';
import {type Action, useAction} from '@/hooks/common/useAction';
import {type LeaveGuard, useLeaveGuard} from '@/hooks/common/useLeaveGuard';
import {
  type DraftProblems,
  draftProblems,
  firstProblem,
  tidyDraft,
} from '@/rules/project/projects';
import {changeJournal, changeSeries} from '@/store/journalStore';
import {createProject, editProject} from '@/tasks/project/projects';
import type {Project, ProjectDraft} from '@/types/records';

type ProjectEditor = {
  draft: ProjectDraft;
  problems: DraftProblems;
  attempt: number;
  change(changes: Partial<ProjectDraft>): void;
  save(): void;
  saving: Action;
  guard: LeaveGuard;
};

export function useProjectEditor(project?: Project): ProjectEditor {
  const [initial] = useState(() => tidyDraft(project ?? DEFAULT_DRAFT));
  const [draft, setDraft] = useState(initial);
  const [attempt, setAttempt] = useState(0);
  const [saved, setSaved] = useState(false);
  const saving = useAction();
  const guard = useLeaveGuard(
    JSON.stringify(tidyDraft(draft)) !== JSON.stringify(initial),
  );

  const write = async (): Promise<void> => {
    const id = project
      ? await changeSeries([project.id], s =>
          editProject(s, project.id, draft),
        ).then(() => project.id)
      : await changeJournal(s => createProject(s, draft));
    setSaved(true);
    guard.release();
    if (project) goBack(`/project/${id}`);
    else router.replace(`/project/${id}`);
  };

  const problems = draftProblems(draft);
  return {
    draft,
    // An empty name is no fault until Save is pressed.
    problems:
      attempt > 0 || draft.name ? problems : {...problems, name: undefined},
    change: changes => setDraft(old => ({...old, ...changes})),
    save() {
      setAttempt(attempt + 1);
      if (!saved && !firstProblem(draft)) saving.run(write);
    },
    saving,
    guard,
    attempt,
  };
}
