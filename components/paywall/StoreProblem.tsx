import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';

type Props = {problem: string | null; onRetry(): void};

export default function StoreProblem({
  problem,
  onRetry,
}: Props): ReactElement | null {
  if (!problem) return null;
  return (
    <View className="flex-row items-start gap-3 self-stretch">
      <View className="flex-1">
        <Notice alert text={problem} />
      </View>
      <Button kind="link" label="Retry" onPress={onRetry} />
    </View>
  );
}
