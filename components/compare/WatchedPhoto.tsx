import {type ReactElement, useEffect} from 'react';

import PhotoImage from '@/components/photo/PhotoImage';
import {type PhotoSize, usePhotoUri} from '@/hooks/photo/usePhotoUri';
import type {Photo} from '@/types/records';

type Props = {photo: Photo; size: PhotoSize; onDrawn(): void; onFault(): void};

/** A photo that says when it is drawn, or that it cannot be. */
export default function WatchedPhoto({
  photo,
  size,
  onDrawn,
  onFault,
}: Props): ReactElement {
  const {error} = usePhotoUri(photo, size);
  useEffect(() => {
    if (error) onFault();
  }, [error, onFault]);
  return (
    <PhotoImage
      photo={photo}
      size={size}
      onDisplay={onDrawn}
      onError={onFault}
    />
  );
}
