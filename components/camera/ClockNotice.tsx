import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import DateSheet from '@/components/photo/DateSheet';
import {useShotDate} from '@/hooks/camera/useShotDate';
import {clockDoubt} from '@/rules/camera/review';
import {wallTimeOf} from '@/rules/photo/days';
import type {Shot} from '@/types/camera';
import type {Photo} from '@/types/records';
import {dateText} from '@/utils/dateText';

type Props = {shot: Shot; latest: Photo | null};

const DOUBTS = {
  unset: '',
  behind: ', before the latest photo',
  ahead: ', over a year after the latest photo',
};

/** Shows a shot's date where the device's clock looks wrong, and lets it be set. */
export default function ClockNotice({
  shot,
  latest,
}: Props): ReactElement | null {
  const {open, sheet} = useShotDate(shot, latest);
  const doubt = shot.dateSource === 'camera' && clockDoubt(shot, latest);
  if (doubt === null) return null;
  const date = dateText(wallTimeOf(shot));
  return (
    <View className="bg-ground px-4 pt-2">
      <Notice
        alert={Boolean(doubt)}
        text={
          doubt
            ? `This device’s clock says ${date}${DOUBTS[doubt]}. Is that right?`
            : `This photo will be dated ${date}.`
        }
      >
        <Button kind="link" label="Set the date" onPress={open} />
      </Notice>
      {sheet && <DateSheet {...sheet} />}
    </View>
  );
}
