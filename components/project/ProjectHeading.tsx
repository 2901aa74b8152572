import {router} from 'expo-router';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import IconButton from '@/components/common/IconButton';
import Notice from '@/components/common/Notice';
import Txt from '@/components/common/Txt';
import Thumb from '@/components/photo/Thumb';
import ReminderNotice from '@/components/reminders/ReminderNotice';
import {wallTimeOf} from '@/rules/photo/days';
import {dueState} from '@/rules/project/due';
import {changePreferences, usePreferencesStore} from '@/store/preferencesStore';
import {announceError} from '@/store/toastStore';
import {useTodayStore} from '@/store/todayStore';
import type {ProjectSummary} from '@/types/records';
import {dateText} from '@/utils/dateText';

import DueLine from './DueLine';

type Props = {project: ProjectSummary; error: string | null; onImport(): void};

const TOOL = 'flex-1 rounded-[14px] bg-card py-3 shadow-soft';
const SHORT_NOTE_CHARS = 160;

/** The longer the name, the smaller its type, so that the photos stay in view. */
function titleKind({length}: string): 'title' | 'section' | 'figure' {
  if (length <= 10) return 'title';
  return length <= 26 ? 'section' : 'figure';
}

export default function ProjectHeading({
  project,
  error,
  onImport,
}: Props): ReactElement {
  const {id, name, note, first} = project;
  const today = useTodayStore(state => state.today);
  const newestFirst = usePreferencesStore(state => state.newestFirst);
  const [noteOpen, setNoteOpen] = useState(false);
  const folded =
    !noteOpen &&
    (note.length > SHORT_NOTE_CHARS || note.split('\n').length > 3);
  return (
    <View className="gap-4 px-6 pb-1">
      <View className="flex-row items-center gap-4">
        <View className="flex-1 gap-2">
          <Txt kind={titleKind(name)} role="heading">
            {name}
          </Txt>
          <DueLine due={dueState(project, today)} />
          {project.status === 'memory' && (
            <Txt kind="tag" tone="quiet">
              In Memories
            </Txt>
          )}
        </View>
        {project.cover && <Thumb photo={project.cover} className="h-24 w-24" />}
      </View>
      {note !== '' && (
        <View className="items-start">
          <Txt
            tone="quiet"
            numberOfLines={folded ? 3 : undefined}
            className="max-w-full"
          >
            {note}
          </Txt>
          {folded && (
            <Button
              kind="link"
              label="Read more"
              onPress={() => setNoteOpen(true)}
            />
          )}
        </View>
      )}
      <Notice alert text={error} />
      <ReminderNotice project={project} />
      <View className="flex-row gap-[10px]">
        <IconButton
          label="Import"
          caption="Import"
          icon="images-outline"
          className={TOOL}
          onPress={onImport}
        />
        <IconButton
          label="Compare"
          caption="Compare"
          icon="git-compare-outline"
          className={TOOL}
          onPress={() => router.navigate(`/project/${id}/compare`)}
        />
        <IconButton
          label="Timelapse"
          caption="Timelapse"
          icon="film-outline"
          className={TOOL}
          onPress={() => router.navigate(`/project/${id}/timelapse`)}
        />
      </View>
      {first ? (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Txt
            kind="detail"
            tone="quiet"
          >{`Since ${dateText(wallTimeOf(first))}`}</Txt>
          <Button
            kind="link"
            icon="swap-vertical"
            label={newestFirst ? 'Newest first' : 'Oldest first'}
            onPress={() =>
              changePreferences({newestFirst: !newestFirst}).catch(
                announceError,
              )
            }
          />
        </View>
      ) : (
        <Notice text="Take the first photo, or import the ones you have. It becomes the ghost that you line the next ones up on." />
      )}
    </View>
  );
}
