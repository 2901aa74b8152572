import type {ReactElement} from 'react';
import {View} from 'react-native';

import Group from '@/components/common/Group';
import Notice from '@/components/common/Notice';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import Thumb from '@/components/photo/Thumb';
import {FREE_ACTIVE_PROJECTS} from '@/constants/limits';
import {useProjectActions} from '@/hooks/useProjectActions';
import {useJournalStore} from '@/store/journalStore';
import {counted} from '@/utils/text';

export default function FreeWayOut(): ReactElement {
  const active = useJournalStore(state => state.projects).filter(
    ({status}) => status === 'active',
  );
  const actions = useProjectActions();
  const toMove = Math.max(1, active.length - FREE_ACTIVE_PROJECTS + 1);
  return (
    <Group title="Make room for free">
      <Txt kind="detail" tone="quiet">
        {`Move ${counted(toMove, 'project')} to Memories, where every photo is kept and can still be compared and exported.`}
      </Txt>
      {active.map(project => (
        <View key={project.id} className="flex-row items-center gap-3">
          <Thumb photo={project.cover} className="h-11 w-11" />
          <Txt numberOfLines={2} className="flex-1">
            {project.name}
          </Txt>
          <Tap
            aria-label={`Move to Memories: ${project.name}`}
            onPress={() => actions.moveToMemories(project)}
            className="max-w-[50%] justify-center"
          >
            <Txt kind="label" tone="link">
              Move to Memories
            </Txt>
          </Tap>
        </View>
      ))}
      <Notice alert text={actions.error} />
    </Group>
  );
}
