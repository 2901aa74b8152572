import type {ReactElement} from 'react';

import ProgressBar from '@/components/common/ProgressBar';
import {counted, grouped} from '@/utils/text';

type Props = {words: string; job: {done: number; total: number}};

/** For work that cannot be cancelled. */
export default function Working({
  words,
  job: {done, total},
}: Props): ReactElement {
  return (
    <ProgressBar
      label={words}
      figure={total ? `${grouped(done)} of ${counted(total, 'photo')}` : ''}
      progress={total && done / total}
    />
  );
}
