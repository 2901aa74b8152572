import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Txt from '@/components/common/Txt';
import PhotoTag from '@/components/photo/PhotoTag';
import Thumb from '@/components/photo/Thumb';
import type {ProjectMonth} from '@/hooks/summary/useMonthlySummary';
import {dayLabel} from '@/rules/photo/days';
import {tileShape} from '@/rules/photo/tiles';
import {counted} from '@/utils/text';

import ScheduleLine from './ScheduleLine';

type Props = {month: ProjectMonth};

const SHOWN_PHOTOS = 35;
const COLUMNS = 7;

export default function ProjectMonthCard({month}: Props): ReactElement {
  const {project, taken, latest, tally} = month;
  const {first} = project;
  const shape = tileShape({first, latest, cover: project.cover});
  const shown = taken.slice(-SHOWN_PHOTOS);
  return (
    <View className="gap-[10px] rounded-[14px] bg-card px-4 pb-1 pt-[14px]">
      <View className="gap-1">
        <Txt kind="figure" role="heading" aria-level={2}>
          {project.name}
        </Txt>
        {tally && <ScheduleLine tally={tally} />}
      </View>
      {first && latest && (
        <View className="flex-row gap-[10px]">
          {[first, latest].map((photo, side) => (
            <View key={side} className="flex-1">
              <Thumb photo={photo} shape={shape} className="w-full" />
              <PhotoTag
                text={`${side ? 'Latest' : 'First'}, ${dayLabel(photo, first)}`}
                className="absolute bottom-2 left-2"
              />
            </View>
          ))}
        </View>
      )}
      <Txt kind="detail" tone="quiet">
        {first
          ? `${counted(taken.length, 'photo')} this month`
          : 'No photos yet'}
        {shown.length < taken.length && `, the last ${shown.length} shown`}
      </Txt>
      {shown.length > 0 && (
        <View className="-m-[2px] flex-row flex-wrap">
          {shown.map(photo => (
            <View
              key={photo.id}
              className="p-[2px]"
              style={{width: `${Math.floor(10_000 / COLUMNS) / 100}%`}}
            >
              <Thumb photo={photo} shape={shape} className="w-full" />
            </View>
          ))}
        </View>
      )}
      <Button
        kind="link"
        label={`Open ${project.name}`}
        className="max-w-full self-start"
        onPress={() => router.navigate(`/project/${project.id}`)}
      />
    </View>
  );
}
