import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import {useStoreCall} from '@/hooks/paywall/useStoreCall';
import {restorePurchases} from '@/store/purchases';

import StoreProblem from './StoreProblem';

/** For a screen other than the Paywall. */
export default function RestorePurchases(): ReactElement {
  const call = useStoreCall({restore: restorePurchases});
  return (
    <>
      <Button
        kind="link"
        label="Restore purchases"
        {...call.buttonState('restore')}
        onPress={() => call.run('restore')}
      />
      <StoreProblem problem={call.problem} onRetry={call.retry} />
    </>
  );
}
