import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import PhotoImage from '@/components/photo/PhotoImage';
import {usePhotoAt} from '@/hooks/photo/usePhotoAt';

type Props = {
  projectId: string;
  place: number;
  left: number;
  width: number;
  current: boolean;
};

export default memo(function FilmFrame({
  projectId,
  place,
  left,
  width,
  current,
}: Props): ReactElement {
  const photo = usePhotoAt(projectId, place);
  return (
    <View
      className="absolute h-11 overflow-hidden rounded bg-card"
      style={{left, width}}
    >
      {photo && (
        <PhotoImage photo={photo} size="thumb" contentFit="cover" quiet />
      )}
      <View
        className={`absolute inset-0 rounded ${current ? 'border-2 border-white' : 'bg-black/30'}`}
      />
    </View>
  );
});
