import type {ReactElement} from 'react';
import {FlatList, useWindowDimensions, View} from 'react-native';

import Notice from '@/components/common/Notice';
import {useLowScreen} from '@/components/common/useLowScreen';
import OverLimitNotice from '@/components/paywall/OverLimitNotice';
import {useJournalStore} from '@/store/journalStore';
import type {Project} from '@/types/records';

import ProjectCard from './ProjectCard';
import Welcome from './Welcome';

type Props = {status: Project['status']};

const EMPTY = {
  active:
    'No project is active. Start a new one, or restore one from Memories.',
  memory:
    'When a series is finished, move it here from its menu. Memories keep every photo and do not count towards the free limit.',
};
const TWO_COLUMNS_PT = 560;

export default function ProjectList({status}: Props): ReactElement {
  const projects = useJournalStore(state => state.projects);
  const {width} = useWindowDimensions();
  const low = useLowScreen();
  const wide = width >= TWO_COLUMNS_PT && !low;
  if (status === 'active' && projects.length === 0) return <Welcome />;
  return (
    <FlatList
      key={String(wide)}
      numColumns={wide ? 2 : 1}
      initialNumToRender={4}
      windowSize={3}
      contentContainerClassName="p-[11px]"
      data={projects.filter(project => project.status === status)}
      renderItem={({item}) => (
        <View className={`p-[5px] ${wide ? 'w-1/2' : ''}`}>
          <ProjectCard project={item} low={low} />
        </View>
      )}
      ListHeaderComponent={
        status === 'active' ? (
          <View className="px-[5px]">
            <OverLimitNotice />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <View className="p-2">
          <Notice text={EMPTY[status]} />
        </View>
      }
    />
  );
}
