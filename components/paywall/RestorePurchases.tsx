import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import {useStoreCall} from '@/hooks/paywall/useStoreCall';
import {restorePurchases} from '@/store/purchases';

import StoreProblem from './StoreProblem';

/** For a screen other than the Paywall. */
export default function RestorePurchases(): ReactElement {
  const call = useStoreCall();
  return (
    <>
      <Button
        kind="link"
        label="Restore purchases"
        {...call.buttonState('restore')}
        onPress={() => call.run('restore', restorePurchases)}
      />
      <StoreProblem problem={call.problem} onRetry={call.retry} />
    </>
  );
}
