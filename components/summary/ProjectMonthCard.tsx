import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import Thumb from '@/components/photo/Thumb';
import type {ProjectMonth} from '@/hooks/summary/useMonthlySummary';
import {dayLabel} from '@/rules/photo/days';
import {tileShape} from '@/rules/photo/tiles';
import {counted} from '@/utils/text';

import ScheduleLine from './ScheduleLine';

type Props = {month: ProjectMonth};

const SHOWN_PHOTOS = 35;

function takenText({project, taken}: ProjectMonth): string {
  if (!project.first) return 'No photos yet';
  if (taken.length === 0) return 'No photos this month';
  const cut =
    taken.length > SHOWN_PHOTOS ? `, the last ${SHOWN_PHOTOS} shown` : '';
  return `${counted(taken.length, 'photo')} this month${cut}`;
}

export default function ProjectMonthCard({month}: Props): ReactElement {
  const {project, taken, latest, tally} = month;
  const {id, name, first, cover} = project;
  const shape = tileShape({first, latest, cover});
  return (
    <View className="gap-[10px] rounded-[14px] bg-card px-4 pb-[14px] pt-1">
      <View>
        <Tap
          aria-label={`Open ${name}`}
          onPress={() => router.navigate(`/project/${id}`)}
          className="flex-row items-center justify-between gap-2 py-2"
        >
          <Txt kind="figure" className="shrink">
            {name}
          </Txt>
          <Icon name="chevron-forward" size={18} tone="quiet" />
        </Tap>
        {tally && <ScheduleLine tally={tally} />}
      </View>
      {first && latest && (
        <View className="w-full max-w-[420px] flex-row gap-[10px]">
          {[first, latest].map((photo, side) => (
            <View key={side} className="flex-1 gap-1">
              {(side === 0 || photo.id !== first.id) && (
                <>
                  <Thumb photo={photo} shape={shape} className="w-full" />
                  <Txt kind="tag">{`${side ? 'Latest' : 'First'}, ${dayLabel(photo, first)}`}</Txt>
                </>
              )}
            </View>
          ))}
        </View>
      )}
      <Txt kind="detail" tone="quiet">
        {takenText(month)}
      </Txt>
      {taken.length > 0 && (
        <View className="-m-[2px] flex-row flex-wrap">
          {taken.slice(-SHOWN_PHOTOS).map(photo => (
            <View key={photo.id} className="w-[14.28%] max-w-[64px] p-[2px]">
              <Thumb photo={photo} shape={shape} className="w-full" />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
