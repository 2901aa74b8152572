import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import PhotoImage from '@/components/photo/PhotoImage';
import PhotoTag from '@/components/photo/PhotoTag';
import {DAY_MS} from '@/constants/limits';
import {dayLabel, wallTimeOf} from '@/rules/photo/days';
import type {Photo} from '@/types/records';
import type {EpochDay} from '@/types/time';
import {dateText} from '@/utils/dateText';
import {counted} from '@/utils/text';

type Props = {
  day: EpochDay;
  today: boolean;
  photos?: Photo[];
  first: Photo | null;
  shape: number;
};

export default function DayTile({
  day,
  today,
  photos = [],
  first,
  shape,
}: Props): ReactElement {
  const [photo] = photos;
  const face = (
    <View className="items-center gap-0.5 px-px">
      <View
        className={`h-6 min-w-6 items-center justify-center rounded-full ${today ? 'bg-accent' : ''}`}
      >
        <Txt
          kind={photo || today ? 'tag' : 'hint'}
          tone={today ? 'on-accent' : photo ? 'ink' : 'quiet'}
          maxFontSizeMultiplier={1.3}
        >
          {new Date(day * DAY_MS).getUTCDate()}
        </Txt>
      </View>
      {photo && (
        <View
          className="w-full overflow-hidden rounded-md"
          style={{aspectRatio: shape}}
        >
          <PhotoImage photo={photo} size="thumb" contentFit="cover" />
          {photos.length > 1 && (
            <PhotoTag
              text={String(photos.length)}
              className="absolute bottom-0 right-0"
            />
          )}
        </View>
      )}
    </View>
  );
  if (!photo) return face;
  const more = photos.length > 1 ? `, ${counted(photos.length, 'photo')}` : '';
  return (
    <Tap
      aria-label={`${dayLabel(photo, first ?? photo)}, ${dateText(wallTimeOf(photo))}${more}`}
      onPress={() =>
        router.navigate(`/project/${photo.projectId}/photo/${photo.id}`)
      }
    >
      {face}
    </Tap>
  );
}
