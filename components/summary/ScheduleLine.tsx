import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import Txt from '@/components/common/Txt';
import {type Tally, tallyText} from '@/rules/summary/schedule';

type Props = {tally: Tally};

export default function ScheduleLine({tally}: Props): ReactElement {
  const {onSchedule} = tally;
  const tone = onSchedule ? 'link' : 'danger';
  return (
    <View className="flex-row items-center gap-1">
      <Icon
        name={onSchedule ? 'checkmark-circle-outline' : 'alert-circle-outline'}
        size={16}
        tone={tone}
      />
      <Txt kind="detail" tone={tone} className="shrink">
        {`${tallyText(tally)}, ${onSchedule ? 'on' : 'off'} schedule`}
      </Txt>
    </View>
  );
}
