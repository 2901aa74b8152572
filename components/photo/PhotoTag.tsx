import type {ReactElement} from 'react';
import {Text, View} from 'react-native';

type Props = {text: string; className?: string};

/** A label that reads on any photo. */
export default function PhotoTag({text, className = ''}: Props): ReactElement {
  return (
    <View
      className={`pointer-events-none rounded-[10px] bg-black/70 px-2 py-[3px] ${className}`}
    >
      <Text
        maxFontSizeMultiplier={1.4}
        className="font-inter-600 text-[12px] leading-[16px] text-white"
      >
        {text}
      </Text>
    </View>
  );
}
