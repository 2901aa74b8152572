import type {ReactElement} from 'react';
import {View} from 'react-native';

import PhotoImage from '@/components/photo/PhotoImage';
import type {Ghost} from '@/hooks/camera/useGhost';
import {placePhoto} from '@/rules/photo/geometry';

type Props = {ghost: Ghost};

const ROOM = {width: 64, height: 64};

/** The ghost unfaded, as a reminder of the pose. */
export default function GhostThumb({
  ghost: {photo, pending},
}: Props): ReactElement | null {
  if (!photo || pending) return null;
  const {width, height} = placePhoto(photo, ROOM);
  return (
    <View
      className="overflow-hidden rounded-[10px] bg-card"
      style={{width, height}}
    >
      <PhotoImage photo={photo} size="thumb" />
    </View>
  );
}
