import type {ReactElement} from 'react';
import {Text, View} from 'react-native';

import PhotoImage from '@/components/photo/PhotoImage';
import {OVER_PHOTO} from '@/constants/palette';
import {VIDEO_TAG} from '@/constants/video';
import type {Still, VideoPlan} from '@/types/video';

type Props = {plan: VideoPlan; still: Still; scale: number};

/** A still's area as Skia will draw it, in views, so that it follows each option at once. */
export default function StillView({plan, still, scale}: Props): ReactElement {
  const {area, width, height} = plan.spec;
  const {photo, place, tags} = still;
  const margin = Math.min(width, height) * VIDEO_TAG.margin * scale;
  return (
    <View
      className="absolute overflow-hidden"
      style={{
        width: area.width * scale,
        height: area.height * scale,
        backgroundColor: plan.background,
      }}
    >
      <View
        className="absolute"
        style={{
          left: (place.x - area.x) * scale,
          top: (place.y - area.y) * scale,
          width: place.width * scale,
          height: place.height * scale,
          transform: [{rotate: `${place.rotation}deg`}],
        }}
      >
        <PhotoImage photo={photo} size="screen" />
      </View>
      {tags.map(({text, em, side, edge}) => (
        <View
          key={text}
          className="absolute rounded-full"
          style={{
            [side]: margin,
            [edge]: margin,
            paddingHorizontal: em * scale * VIDEO_TAG.padding,
            backgroundColor: OVER_PHOTO.edge,
          }}
        >
          <Text
            allowFontScaling={false}
            className="font-inter-700 text-white"
            style={{
              fontSize: em * scale,
              lineHeight: em * scale * VIDEO_TAG.height,
            }}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
