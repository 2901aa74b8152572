import type {ReactElement} from 'react';
import {FlatList, View} from 'react-native';

import Notice from '@/components/common/Notice';
import Txt from '@/components/common/Txt';
import {useJournalStore} from '@/store/journalStore';
import type {Project} from '@/types/records';

import ProjectCard from './ProjectCard';
import Welcome from './Welcome';

type Props = {status: Project['status']};

const WORDS = {
  active: {
    title: 'Your projects',
    empty:
      'No project is active. Start a new one, or restore one from Memories.',
  },
  memory: {
    title: 'Finished series',
    empty:
      'When a series is finished, move it here from its menu. Memories keep every photo and do not count towards the free limit.',
  },
};

export default function ProjectList({status}: Props): ReactElement {
  const projects = useJournalStore(state => state.projects);
  if (status === 'active' && projects.length === 0) return <Welcome />;
  return (
    <FlatList
      data={projects.filter(project => project.status === status)}
      renderItem={({item}) => <ProjectCard project={item} />}
      ListHeaderComponent={
        <Txt kind="section" role="heading" className="px-5 pb-4 pt-6">
          {WORDS[status].title}
        </Txt>
      }
      ListEmptyComponent={
        <View className="px-5">
          <Notice text={WORDS[status].empty} />
        </View>
      }
    />
  );
}
