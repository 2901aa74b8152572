import type {ReactElement} from 'react';
import {View} from 'react-native';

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
            {Array.from({length: leaves}, (_, index) => {
              const right = (leaves - index) % 2 === 1;
              return (
                <View key={index} className={`h-[15px] w-[3px] ${plant}`}>
                  <View
                    className={`absolute -top-[14px] h-[17px] w-[24px] ${plant} ${right ? 'left-px rounded-br-[16px] rounded-tl-[16px]' : 'right-px rounded-bl-[16px] rounded-tr-[16px]'}`}
                  />
                </View>
              );
            })}
            <View
              className={`mb-1 h-[18px] w-[30px] rounded-b-[9px] ${plant}`}
            />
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
