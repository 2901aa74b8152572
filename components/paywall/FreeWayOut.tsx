import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import Group from '@/components/common/Group';
import Notice from '@/components/common/Notice';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import Thumb from '@/components/photo/Thumb';
import {FREE_ACTIVE_PROJECTS} from '@/constants/limits';
import {useProjectActions} from '@/hooks/project/useProjectActions';
import {useJournalStore} from '@/store/journalStore';
import {counted} from '@/utils/text';

export default function FreeWayOut(): ReactElement {
  const projects = useJournalStore(state => state.projects);
  const active = projects.filter(({status}) => status === 'active');
  // A moved project keeps its row, or the next would slide under the finger.
  const [listed] = useState(() => new Set(active.map(({id}) => id)));
  const actions = useProjectActions();
  const toMove = Math.max(1, active.length - FREE_ACTIVE_PROJECTS + 1);
  return (
    <Group title="Make room for free">
      <Txt kind="detail" tone="quiet">
        {`Move ${counted(toMove, 'project')} to Memories, where every photo is kept and can still be compared and exported.`}
      </Txt>
      {projects
        .filter(({id}) => listed.has(id))
        .map(project => (
          <View key={project.id} className="flex-row items-center gap-3">
            <Thumb photo={project.cover} className="h-11 w-11" />
            <Txt numberOfLines={2} className="flex-1">
              {project.name}
            </Txt>
            {project.status === 'memory' ? (
              <Txt kind="label" tone="quiet">
                In Memories
              </Txt>
            ) : (
              <Tap
                once
                aria-label={`Move to Memories: ${project.name}`}
                onPress={() => actions.moveToMemories(project)}
                className="max-w-[50%] justify-center"
              >
                <Txt kind="label" tone="link">
                  Move to Memories
                </Txt>
              </Tap>
            )}
          </View>
        ))}
      <Notice alert text={actions.error} />
    </Group>
  );
}
