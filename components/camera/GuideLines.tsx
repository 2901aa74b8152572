import type {ReactElement} from 'react';
import {View} from 'react-native';

type Props = {kind: 'grid' | 'cross'};

// A light core in a dark edge shows on any scene.
const DOWN = 'absolute inset-y-0 -ml-[1.5px] w-[3px] border-x';
const ACROSS = 'absolute inset-x-0 -mt-[1.5px] h-[3px] border-y';

const LINES = {
  grid: [
    `${DOWN} left-1/3`,
    `${DOWN} left-2/3`,
    `${ACROSS} top-1/3`,
    `${ACROSS} top-2/3`,
  ],
  cross: [`${DOWN} left-1/2`, `${ACROSS} top-1/2`],
};

export default function GuideLines({kind}: Props): ReactElement {
  return (
    <View testID={`guide-${kind}`} className="absolute inset-0 opacity-70">
      {LINES[kind].map(line => (
        <View key={line} className={`border-black/70 bg-white ${line}`} />
      ))}
    </View>
  );
}
