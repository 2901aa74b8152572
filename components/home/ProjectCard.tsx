import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import Thumb from '@/components/photo/Thumb';
import DueLine from '@/components/project/DueLine';
import {dueState} from '@/rules/project/due';
import {seriesSummary} from '@/rules/project/projects';
import {useTodayStore} from '@/store/todayStore';
import type {ProjectSummary} from '@/types/records';

type Props = {project: ProjectSummary};

export default function ProjectCard({project}: Props): ReactElement {
  const due = dueState(
    project,
    useTodayStore(state => state.today),
  );
  const summary = seriesSummary(project);
  return (
    <Tap
      aria-label={[project.name, project.pinned && 'pinned', summary, due?.text]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.navigate(`/project/${project.id}`)}
      className="mx-4 mb-[10px] flex-row gap-[10px] rounded-[14px] border border-rule bg-card px-4 py-[14px] shadow-soft"
    >
      <View className="flex-1 justify-between gap-2">
        <View className="gap-[2px]">
          <View className="flex-row items-center gap-1">
            {project.pinned && <Icon name="pin" size={15} tone="link" />}
            <Txt kind="label" numberOfLines={2} className="shrink">
              {project.name}
            </Txt>
          </View>
          <Txt kind="detail" tone="quiet">
            {summary}
          </Txt>
        </View>
        <DueLine due={due} />
      </View>
      <Thumb photo={project.cover} className="h-24 w-24" />
    </Tap>
  );
}
