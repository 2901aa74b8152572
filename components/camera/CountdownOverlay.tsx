import type {ReactElement} from 'react';
import {Pressable, Text, useWindowDimensions} from 'react-native';

import PhotoTag from '@/components/photo/PhotoTag';
import {OVER_PHOTO} from '@/constants/palette';

type Props = {left: number; onCancel(): void};

export default function CountdownOverlay({
  left,
  onCancel,
}: Props): ReactElement {
  const {width, height} = useWindowDimensions();
  return (
    <Pressable
      role="button"
      aria-label="Cancel timer"
      onPress={onCancel}
      className="absolute inset-0 items-center justify-center pb-24"
    >
      <Text
        aria-live="assertive"
        allowFontScaling={false}
        className="px-6 font-inter-800 text-white"
        style={{
          fontSize: Math.min(width, height) * 0.6,
          textShadowColor: OVER_PHOTO.edge,
          textShadowRadius: 18,
        }}
      >
        {left}
      </Text>
      <PhotoTag text="Tap anywhere to cancel" />
    </Pressable>
  );
}
