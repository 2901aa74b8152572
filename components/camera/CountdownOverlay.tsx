import type {ReactElement} from 'react';
import {Pressable, Text, View} from 'react-native';

import Txt from '@/components/common/Txt';
import type {Size} from '@/types/geometry';

type Props = {
  left: number;
  /** The controls' size. The digit takes their place, and leaves the frame clear. */
  room: Size;
  sideways: boolean;
  onCancel(): void;
};

export default function CountdownOverlay({
  left,
  room,
  sideways,
  onCancel,
}: Props): ReactElement {
  const fontSize = Math.min(room.height - 16, room.width * 0.75);
  return (
    <Pressable
      role="button"
      aria-label="Cancel timer"
      onPress={onCancel}
      className={`absolute inset-0 justify-end ${sideways ? 'items-end' : 'items-center'}`}
    >
      <View
        testID="countdown"
        className="items-center justify-center overflow-hidden bg-ground"
        style={room}
      >
        <Text
          aria-live="assertive"
          allowFontScaling={false}
          className="font-inter-800 text-ink"
          style={{fontSize, marginVertical: -fontSize * 0.16}}
        >
          {left}
        </Text>
        <Txt kind="hint" tone="quiet" maxFontSizeMultiplier={1.2}>
          Tap to cancel
        </Txt>
      </View>
    </Pressable>
  );
}
