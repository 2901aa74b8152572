import {type ReactElement, useImperativeHandle} from 'react';

import DiscardSheet from '@/components/common/DiscardSheet';
import type {Review} from '@/hooks/camera/useReview';
import {useLeaveGuard} from '@/hooks/common/useLeaveGuard';

type Props = {review: Review};

/**
 * Asks before Back drops a shot. It stands apart because the navigator draws a
 * guard's owner again as soon as it mounts, which would hold up the preview.
 */
export default function ReviewGuard({review}: Props): ReactElement {
  const guard = useLeaveGuard(review.unkept);
  useImperativeHandle(review.guard, () => guard);
  const leave = (): void => {
    guard.leave();
    review.discard();
  };
  return (
    <DiscardSheet
      title="Leave without keeping this photo?"
      guard={{...guard, leave}}
    />
  );
}
