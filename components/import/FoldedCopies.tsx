import type {ReactElement} from 'react';

import Icon from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import {grouped} from '@/utils/text';

type Props = {count: number; onOpen(): void};

/** Exact copies need no answer, so they take one line. */
export default function FoldedCopies({count, onOpen}: Props): ReactElement {
  const text =
    count === 1
      ? '1 exact copy is skipped'
      : `${grouped(count)} exact copies are skipped`;
  return (
    <Tap
      aria-label={text}
      aria-expanded={false}
      onPress={onOpen}
      className="mt-5 flex-row items-center gap-3 rounded-[14px] bg-card px-4 py-3.5"
    >
      <Icon name="copy-outline" />
      <Txt className="flex-1">{text}</Txt>
      <Icon name="chevron-down" size={18} />
    </Tap>
  );
}
