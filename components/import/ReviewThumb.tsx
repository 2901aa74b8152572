import type {ReactElement} from 'react';
import {View} from 'react-native';

import Thumb from '@/components/photo/Thumb';
import type {Match, ReviewItem} from '@/types/import';

import WaitingPicture from './WaitingPicture';

type Props = {
  of: ReviewItem | Match;
  className: string;
  /** Width over height. */ shape?: number;
};

/** A file that was not decoded again looks like the match whose bytes it shares. */
function pictured(of: ReviewItem | Match): Match {
  if (!('duplicate' in of)) return of;
  return !of.prepared && of.duplicate ? of.duplicate.match : {candidate: of};
}

export default function ReviewThumb({
  of,
  className,
  shape,
}: Props): ReactElement {
  const shown = pictured(of);
  const size = 'photo' in shown ? shown.photo : shown.candidate.prepared;
  const aspectRatio =
    shape ?? (size && size.width > size.height ? 4 / 3 : 3 / 4);
  return 'photo' in shown ? (
    <Thumb photo={shown.photo} shape={aspectRatio} className={className} />
  ) : (
    <View
      className={`overflow-hidden rounded-[10px] bg-tint ${className}`}
      style={{aspectRatio}}
    >
      <WaitingPicture id={shown.candidate.id} />
    </View>
  );
}
