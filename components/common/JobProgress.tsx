import type {ReactElement} from 'react';
import {View} from 'react-native';

import {counted, grouped} from '@/utils/text';

import Button from './Button';
import ProgressBar from './ProgressBar';

type Props = {
  /** What is being done, such as "Packing your photos". */
  words: string;
  job: {phase: string; done: number; total: number; cancel(): void};
  /** What the job counts. Without it the figure is a percentage. */
  noun?: string;
  onCancel?(): void;
};

/** Cancel stands here, away from the footer's button that started the job. */
export default function JobProgress({
  words,
  job: {phase, done, total, cancel},
  noun,
  onCancel = cancel,
}: Props): ReactElement {
  const share = total && done / total;
  const figure =
    noun && total
      ? `${grouped(done)} of ${counted(total, noun)}`
      : `${Math.floor(share * 100)}%`;
  return (
    <View className="gap-4">
      <ProgressBar label={words} figure={figure} progress={share} />
      <Button
        kind="second"
        label="Cancel"
        busy={phase === 'stopping'}
        onPress={onCancel}
      />
    </View>
  );
}
