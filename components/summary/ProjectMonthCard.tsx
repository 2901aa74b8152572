import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Group from '@/components/common/Group';
import Txt from '@/components/common/Txt';
import PhotoTag from '@/components/photo/PhotoTag';
import Thumb from '@/components/photo/Thumb';
import type {ProjectMonth} from '@/hooks/summary/useMonthlySummary';
import {dayLabel} from '@/rules/photo/days';
import {counted} from '@/utils/text';

type Props = {month: ProjectMonth};

const SHOWN_PHOTOS = 31;

export default function ProjectMonthCard({month}: Props): ReactElement {
  const {project, taken, first, latest, onSchedule} = month;
  const schedule = onSchedule ? ', on schedule' : ', off schedule';
  return (
    <Group title={project.name}>
      <Txt kind="detail" tone={onSchedule === false ? 'danger' : 'quiet'}>
        {counted(taken.length, 'photo') + (onSchedule === null ? '' : schedule)}
      </Txt>
      <View className="flex-row gap-[10px]">
        {[first, latest].map((photo, side) => (
          <View key={side} className="flex-1">
            <Thumb photo={photo} className="aspect-square w-full" />
            <PhotoTag
              text={`${side ? 'Latest' : 'First'}, ${dayLabel(photo, first)}`}
              className="absolute bottom-2 left-2"
            />
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-1">
        {taken.slice(-SHOWN_PHOTOS).map(photo => (
          <Thumb key={photo.id} photo={photo} className="h-11 w-11" />
        ))}
      </View>
      <Button
        kind="link"
        label={`Open ${project.name}`}
        className="self-start"
        onPress={() => router.navigate(`/project/${project.id}`)}
      />
    </Group>
  );
}
