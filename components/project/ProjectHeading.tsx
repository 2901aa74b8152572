import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import Notice from '@/components/common/Notice';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import Thumb from '@/components/photo/Thumb';
import ReminderNotice from '@/components/reminders/ReminderNotice';
import {tileShape} from '@/rules/photo/tiles';
import {dueState} from '@/rules/project/due';
import {seriesSummary} from '@/rules/project/projects';
import {changePreferences, usePreferencesStore} from '@/store/preferencesStore';
import {announceError} from '@/store/toastStore';
import {useTodayStore} from '@/store/todayStore';
import type {ProjectSummary} from '@/types/records';

import DueLine from './DueLine';

type Props = {project: ProjectSummary; error: string | null};

const SHORT_NOTE_CHARS = 90;

export default function ProjectHeading({project, error}: Props): ReactElement {
  const {note, cover} = project;
  const today = useTodayStore(state => state.today);
  const newestFirst = usePreferencesStore(state => state.newestFirst);
  const [noteOpen, setNoteOpen] = useState(false);
  const long = note.length > SHORT_NOTE_CHARS || note.split('\n').length > 2;
  const noteText = (
    <Txt
      kind="detail"
      tone="quiet"
      numberOfLines={long && !noteOpen ? 2 : undefined}
    >
      {note}
    </Txt>
  );

  return (
    <View className="gap-2 px-4">
      {cover && (
        <View className="flex-row items-center gap-3">
          <Thumb photo={cover} shape={tileShape(project)} className="h-14" />
          <View className="flex-1 gap-1">
            <Txt kind="label">{seriesSummary(project)}</Txt>
            <DueLine due={dueState(project, today)} />
            {project.status === 'memory' && (
              <Txt kind="tag" tone="quiet">
                In Memories
              </Txt>
            )}
          </View>
          <IconButton
            label={newestFirst ? 'Newest first' : 'Oldest first'}
            icon="swap-vertical"
            onPress={() =>
              changePreferences({newestFirst: !newestFirst}).catch(
                announceError,
              )
            }
          />
        </View>
      )}
      {long ? (
        <Tap aria-expanded={noteOpen} onPress={() => setNoteOpen(!noteOpen)}>
          {noteText}
          <Txt kind="tag" tone="link">
            {noteOpen ? 'Show less' : 'Read more'}
          </Txt>
        </Tap>
      ) : (
        note !== '' && noteText
      )}
      <Notice alert text={error} />
      <ReminderNotice project={project} />
    </View>
  );
}
