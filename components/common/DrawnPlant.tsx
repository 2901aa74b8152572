import type {ReactElement} from 'react';
import {View} from 'react-native';

type Props = {leaves: number; /** A background class. */ paint: string};

export default function DrawnPlant({leaves, paint}: Props): ReactElement {
  return (
    <View className="items-center">
      {Array.from({length: leaves}, (_, index) => {
        const right = (leaves - index) % 2 === 1;
        return (
          <View key={index} className={`h-[15px] w-[3px] ${paint}`}>
            <View
              className={`absolute -top-[14px] h-[17px] w-[24px] ${paint} ${right ? 'left-px rounded-br-[16px] rounded-tl-[16px]' : 'right-px rounded-bl-[16px] rounded-tr-[16px]'}`}
            />
          </View>
        );
      })}
      <View className={`mb-1 h-[18px] w-[30px] rounded-b-[9px] ${paint}`} />
    </View>
  );
}
