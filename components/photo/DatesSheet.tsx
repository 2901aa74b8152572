import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Choices from '@/components/common/Choices';
import DateTimeField from '@/components/common/DateTimeField';
import Notice from '@/components/common/Notice';
import Sheet from '@/components/common/Sheet';
import Txt from '@/components/common/Txt';
import {changedTimes, type DateChange, timeSpan} from '@/rules/photo/redating';
import type {Dated} from '@/types/records';
import {dateTimeText} from '@/utils/dateText';
import {counted} from '@/utils/text';
import {wallMs} from '@/utils/wallTime';

import DateSheet from './DateSheet';

type Props = {
  /** At least one, in any order. */
  photos: Dated[];
  /** What the sheet opens on, where the caller has a good guess. */
  suggested?: DateChange;
  error: string | null;
  onSave(change: DateChange): void;
  onClose(): void;
};

const KINDS = [
  ['shift', 'Shift all'],
  ['set', 'Set one date'],
] as const;

function outcomeText(photos: Dated[], change: DateChange): string {
  if (change.kind === 'set')
    return 'They all get this date, and keep their order.';
  const rule = 'The others move by the same amount';
  if (Number.isNaN(change.time)) return `${rule}.`;
  const last = changedTimes(photos, change).reduce((a, b) =>
    wallMs(a) > wallMs(b) ? a : b,
  );
  return `${rule}, so the last is on ${dateTimeText(last)}.`;
}

/** Sets one date on several photos, or shifts them all by the same amount. */
export default function DatesSheet({
  photos,
  suggested,
  error,
  onSave,
  onClose,
}: Props): ReactElement {
  const {first} = timeSpan(photos);
  const [change, setChange] = useState<DateChange>(
    suggested ?? {kind: 'shift', time: first},
  );
  if (photos.length === 1) {
    return (
      <DateSheet
        initial={change.time}
        error={error}
        onSave={time => onSave({kind: 'set', time})}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={`Change the dates of ${counted(photos.length, 'photo')}`}
      message={`The earliest is now dated ${dateTimeText(first)}.`}
      onClose={onClose}
    >
      <View className="gap-4 px-6 pb-4">
        <Choices
          spread
          label="How to change them"
          options={KINDS}
          value={change.kind}
          onChange={kind => setChange({...change, kind})}
        />
        <DateTimeField
          label={
            change.kind === 'set'
              ? 'Date and time'
              : 'Date and time of the earliest'
          }
          mode="datetime"
          value={change.time}
          onChange={time => setChange({...change, time})}
        />
        <Txt kind="detail" tone="quiet">
          {outcomeText(photos, change)}
        </Txt>
        <Notice alert text={error} />
        <Button label="Save" onPress={() => onSave(change)} />
      </View>
    </Sheet>
  );
}
