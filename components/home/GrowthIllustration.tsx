import type {ReactElement} from 'react';
import {View} from 'react-native';

import DrawnPlant from '@/components/common/DrawnPlant';
import Txt from '@/components/common/Txt';

const STAGES = [
  {
    day: 1,
    leaves: 1,
    card: '-rotate-[9deg] translate-x-3 translate-y-3 bg-tint',
  },
  {day: 15, leaves: 3, card: '-rotate-1 bg-folder'},
  {
    day: 30,
    leaves: 5,
    card: 'rotate-[8deg] -translate-x-3 translate-y-3 bg-accent',
  },
];

/** Three photos of one plant, growing. */
export default function GrowthIllustration(): ReactElement {
  return (
    <View aria-hidden className="flex-row justify-center pb-4">
      {STAGES.map(({day, leaves, card}, stage) => {
        const last = stage === STAGES.length - 1;
        const plant = last ? 'bg-on-accent' : 'bg-link';
        return (
          <View
            key={day}
            className={`h-[148px] w-[96px] items-center justify-end rounded-[14px] border-2 border-card pb-2 ${card}`}
          >
            <DrawnPlant leaves={leaves} paint={plant} />
            <Txt
              kind="tag"
              tone={last ? 'on-accent' : 'ink'}
              allowFontScaling={false}
            >
              {`Day ${day}`}
            </Txt>
          </View>
        );
      })}
    </View>
  );
}
