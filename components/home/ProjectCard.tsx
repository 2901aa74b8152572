import {router} from 'expo-router';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import DueLine from '@/components/project/DueLine';
import {openCamera} from '@/hooks/camera/openCamera';
import {dayLabel, wallTimeOf} from '@/rules/photo/days';
import {dueState, isPhotoDue} from '@/rules/project/due';
import {seriesSummary} from '@/rules/project/projects';
import {useTodayStore} from '@/store/todayStore';
import type {ProjectSummary} from '@/types/records';
import {dateText} from '@/utils/dateText';

import ProgressPair from './ProgressPair';

type Props = {
  project: ProjectSummary;
  /** On a low screen the words stand beside the photos. */
  low: boolean;
};

export default memo(function ProjectCard({project, low}: Props): ReactElement {
  const {id, name, pinned, first, latest} = project;
  const today = useTodayStore(state => state.today);
  const due = dueState(project, today);
  const active = project.status === 'active';
  const summary = seriesSummary(project);
  const dates =
    !active && first && latest
      ? [
          ...new Set([first, latest].map(each => dateText(wallTimeOf(each)))),
        ].join(' – ')
      : null;
  // The cover, or the latest where the first is the cover.
  const after =
    [project.cover, latest].find(each => each && each.id !== first?.id) ??
    undefined;
  const days = [first, after].map(
    each => each && dayLabel(each, first ?? each),
  );
  const wanted = !first || isPhotoDue(project, today);

  return (
    <View
      className={`rounded-[14px] border border-rule shadow-soft ${active ? 'bg-tint' : 'bg-card'}`}
    >
      <Tap
        aria-label={[
          name,
          summary,
          dates,
          due?.text,
          ...days,
          pinned && 'pinned',
        ]
          .filter(Boolean)
          .join(', ')}
        onPress={() => router.navigate(`/project/${id}`)}
        className={`gap-[10px] px-4 py-[14px] ${low ? 'flex-row-reverse' : 'flex-col-reverse'}`}
      >
        <View
          className={`min-h-12 justify-center gap-0.5 ${active ? 'pr-14' : ''} ${low ? 'flex-1 pl-2' : ''}`}
        >
          <View className="flex-row items-center gap-1">
            {pinned && <Icon name="pin" size={15} tone="link" />}
            <Txt kind="action" numberOfLines={2} className="shrink">
              {name}
            </Txt>
          </View>
          <Txt kind="detail" tone="quiet">
            {summary}
          </Txt>
          {dates && (
            <Txt kind="tag" tone="quiet">
              {dates}
            </Txt>
          )}
          <DueLine due={due} />
        </View>
        {first && (
          <View className={low ? 'w-[250px]' : ''}>
            <ProgressPair project={project} first={first} after={after} />
          </View>
        )}
      </Tap>
      {active && (
        <Tap
          once
          aria-label={`Take photo: ${name}`}
          onPress={() => openCamera(project)}
          className={`absolute bottom-[18px] right-4 h-12 w-12 items-center justify-center rounded-full ${wanted ? 'bg-pill' : 'border border-quiet'}`}
        >
          <Icon
            name={wanted ? 'camera' : 'camera-outline'}
            tone={wanted ? 'on-pill' : 'ink'}
          />
        </Tap>
      )}
    </View>
  );
});
