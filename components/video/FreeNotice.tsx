import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import {usePremiumGate} from '@/hooks/paywall/usePremiumGate';
import {grouped} from '@/utils/text';

type Props = {runs: [offset: number, count: number][]};

/** What the free plan takes from a timelapse, and the way to Premium. */
export default function FreeNotice({runs}: Props): ReactElement {
  const gate = usePremiumGate();
  const which = runs
    .map(
      ([offset, count]) =>
        `${grouped(offset + 1)} to ${grouped(offset + count)}`,
    )
    .join(' and ');
  const [text, offer] =
    runs.length > 1
      ? [
          `The free plan uses photos ${which}, with a watermark.`,
          'Every photo at 1080p',
        ]
      : ['The free plan adds a watermark.', '1080p with no watermark'];
  return (
    <Notice text={text}>
      <Button
        kind="link"
        label={offer}
        onPress={() => gate('fullExport', () => {})}
      />
    </Notice>
  );
}
