import {router} from 'expo-router';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';

import Icon from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import PhotoImage from '@/components/photo/PhotoImage';
import PhotoTag from '@/components/photo/PhotoTag';
import {usePhotoAt} from '@/hooks/photo/usePhotoAt';
import type {PhotoSelection} from '@/hooks/project/useSelection';
import {dayLabel, wallTimeOf} from '@/rules/photo/days';
import type {Photo} from '@/types/records';
import {dateText} from '@/utils/dateText';

type Props = {first: Photo; index: number; selection: PhotoSelection};

const CELL = 'flex-1 overflow-hidden rounded-[10px] bg-tint';

export default memo(function GridCell({
  first,
  index,
  selection,
}: Props): ReactElement {
  const photo = usePhotoAt(first.projectId, index);
  const checked = useStore(selection.state, ({photos}) =>
    photos?.has(photo?.id ?? ''),
  );
  if (!photo) return <View className={CELL} />;
  const day = dayLabel(photo, first);
  const selecting = checked !== undefined;
  return (
    <Tap
      role={selecting ? 'checkbox' : 'button'}
      aria-label={`${day}, ${dateText(wallTimeOf(photo))}`}
      aria-checked={checked}
      onPress={() =>
        selecting
          ? selection.toggle(photo)
          : router.navigate(`/project/${photo.projectId}/photo/${photo.id}`)
      }
      onLongPress={() => selection.toggle(photo)}
      className={CELL}
    >
      <PhotoImage photo={photo} size="thumb" contentFit="cover" />
      {checked && (
        <View className="absolute inset-0 rounded-[10px] border-[3px] border-accent bg-white/20" />
      )}
      <PhotoTag text={day} className="absolute bottom-1 left-1" />
      {selecting && (
        <View
          className={`absolute right-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full border-2 border-white ${checked ? 'bg-accent' : 'bg-black/30'}`}
        >
          {checked && <Icon name="checkmark" size={16} tone="on-accent" />}
        </View>
      )}
    </Tap>
  );
});
