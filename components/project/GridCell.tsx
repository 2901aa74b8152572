import {router} from 'expo-router';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import Tap from '@/components/common/Tap';
import PhotoImage from '@/components/photo/PhotoImage';
import PhotoTag from '@/components/photo/PhotoTag';
import {usePhotoAt} from '@/hooks/photo/usePhotoAt';
import {dayLabel, wallTimeOf} from '@/rules/photo/days';
import type {Photo} from '@/types/records';
import {dateText} from '@/utils/dateText';

type Props = {first: Photo; index: number};

const CELL = 'flex-1 overflow-hidden rounded-[10px] bg-tint';

export default memo(function GridCell({first, index}: Props): ReactElement {
  const photo = usePhotoAt(first.projectId, index);
  if (!photo) return <View className={CELL} />;
  const day = dayLabel(photo, first);
  return (
    <Tap
      aria-label={`${day}, ${dateText(wallTimeOf(photo))}`}
      onPress={() =>
        router.navigate(`/project/${photo.projectId}/photo/${photo.id}`)
      }
      className={CELL}
    >
      <PhotoImage photo={photo} size="thumb" contentFit="cover" />
      <PhotoTag text={day} className="absolute bottom-1 left-1" />
    </Tap>
  );
});
