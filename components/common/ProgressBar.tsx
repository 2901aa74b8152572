import type {ReactElement} from 'react';
import {View} from 'react-native';

import Txt from './Txt';

type Props = {label: string; figure: string; /** 0 to 1. */ progress: number};

export default function ProgressBar({
  label,
  figure,
  progress,
}: Props): ReactElement {
  const percent = Math.round(progress * 100);
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Txt className="shrink">{label}</Txt>
        <Txt kind="label">{figure}</Txt>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-folder"
      >
        <View
          className="h-2 rounded-full bg-pill"
          style={{width: `${percent}%`}}
        />
      </View>
    </View>
  );
}
