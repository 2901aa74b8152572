import type {ReactElement} from 'react';
import {PixelRatio} from 'react-native';

import {usePhotoUri} from '@/hooks/photo/usePhotoUri';
import type {Size} from '@/types/geometry';
import type {Photo} from '@/types/records';

import Picture from './Picture';
import Turned from './Turned';

type Props = {
  photo: Photo;
  /** The parent's size, which has the photo's shape. */
  box: Size;
  maxEdgePx?: number;
};

/** Android refuses to draw a bitmap of over 100 MB. */
const MAX_EDGE_PX = 4800;

/** The original, to lay over a copy while it is zoomed. */
export default function SharpPhoto({
  photo,
  box,
  maxEdgePx = MAX_EDGE_PX,
}: Props): ReactElement | null {
  const {value: uri} = usePhotoUri(photo, 'original');
  const edgePx = Math.min(maxEdgePx, Math.max(photo.width, photo.height));
  // Phones decode a photo at its view's size, so a larger view gives the detail.
  const oversize =
    edgePx / (Math.max(box.width, box.height) * PixelRatio.get());
  return uri ? (
    <Turned photo={photo} oversize={Math.max(1, oversize)}>
      <Picture uri={uri} />
    </Turned>
  ) : null;
}
