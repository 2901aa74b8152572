import {type ReactElement, useEffect} from 'react';

import Picture from '@/components/photo/Picture';
import Placed from '@/components/photo/Placed';
import {type PhotoSize, usePhotoUri} from '@/hooks/photo/usePhotoUri';
import type {Size} from '@/types/geometry';
import type {Photo} from '@/types/records';

type Props = {
  photo: Photo;
  size: PhotoSize;
  frame: Size;
  onDrawn(): void;
  onFault(): void;
};

export default function CanvasPhoto({
  photo,
  size,
  frame,
  onDrawn,
  onFault,
}: Props): ReactElement {
  const {value: uri, error} = usePhotoUri(photo, size);
  useEffect(() => {
    if (error) onFault();
  }, [error, onFault]);
  return (
    <Placed photo={photo} frame={frame} framing="whole">
      {uri && <Picture uri={uri} onDisplay={onDrawn} onError={onFault} />}
    </Placed>
  );
}
