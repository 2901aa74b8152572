import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import DateTimeField from '@/components/common/DateTimeField';
import Notice from '@/components/common/Notice';
import Sheet from '@/components/common/Sheet';
import type {WallTime} from '@/types/time';

type Props = {
  initial: WallTime;
  latest?: WallTime;
  error: string | null;
  onSave(time: WallTime): void;
  onClose(): void;
};

export default function DateSheet({
  initial,
  latest,
  error,
  onSave,
  onClose,
}: Props): ReactElement {
  const [time, setTime] = useState(initial);
  return (
    <Sheet
      title="When was it taken?"
      message="The series is sorted and numbered by this."
      onClose={onClose}
    >
      <View className="gap-4 px-6 pb-4">
        <DateTimeField
          label="Date and time"
          mode="datetime"
          value={time}
          latest={latest}
          onChange={setTime}
        />
        <Notice alert text={error} />
        <Button label="Save" onPress={() => onSave(time)} />
      </View>
    </Sheet>
  );
}
