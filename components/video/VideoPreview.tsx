import {useVideoPlayer, VideoView} from 'expo-video';
import {type ReactElement, useEffect} from 'react';
import {useWindowDimensions, View} from 'react-native';

type Props = {uri: string};

/** The page's title and buttons. The player's own controls must clear them. */
const AROUND_PT = 310;
const FILL = {width: '100%', height: '100%'} as const;

export default function VideoPreview({uri}: Props): ReactElement {
  const player = useVideoPlayer(uri, created => {
    created.loop = true;
    created.muted = true;
  });
  // In a browser there is nothing to play until the view is mounted.
  useEffect(() => player.play(), [player]);
  const {height} = useWindowDimensions();
  return (
    <View
      className="overflow-hidden rounded-[14px] bg-black"
      style={{
        height: Math.max(160, Math.min(height * 0.55, height - AROUND_PT)),
      }}
    >
      <VideoView
        player={player}
        style={FILL}
        contentFit="contain"
        playsInline
        // Full screen is another window, which the app lock could not cover.
        fullscreenOptions={{enable: false}}
        surfaceType="textureView"
      />
    </View>
  );
}
