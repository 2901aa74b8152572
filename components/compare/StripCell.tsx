import type {ReactElement} from 'react';
import {Text, View} from 'react-native';

import Tap from '@/components/common/Tap';
import Thumb from '@/components/photo/Thumb';
import {usePhotoAt} from '@/hooks/photo/usePhotoAt';
import {photoLabel, shareDay} from '@/rules/compare/comparison';
import {wallTimeOf} from '@/rules/photo/days';
import type {LabelStyle} from '@/types/compare';
import type {Photo} from '@/types/records';
import {clockText, dateText, dateTimeText} from '@/utils/dateText';

type Props = {
  first: Photo;
  shape: number;
  labelStyle: LabelStyle;
  place: number;
  width: number;
  /** On the side that is being changed. */
  current: boolean;
  /** On either side. */
  compared: boolean;
  onPress(): void;
};

/** A tile's long side is 60; its ring and label take the rest. */
export const stripHeight = (shape: number): number =>
  (shape > 1 ? 45 : 60) + 22;

export default function StripCell({
  first,
  shape,
  labelStyle,
  place,
  width,
  current,
  compared,
  onPress,
}: Props): ReactElement {
  const photo = usePhotoAt(first.projectId, place);
  const neighbours = [
    usePhotoAt(first.projectId, Math.max(0, place - 1)),
    usePhotoAt(first.projectId, place + 1),
  ];
  if (!photo) return <View style={{width}} />;
  const label = photoLabel(photo, first, labelStyle);
  const time = wallTimeOf(photo);
  const timed = neighbours.some(
    b => b && b.id !== photo.id && shareDay({a: photo, b}),
  );
  const ring = current
    ? 'border-link'
    : compared
      ? 'border-dashed border-quiet'
      : 'border-transparent';
  return (
    <View style={{width}}>
      <Tap
        aria-label={`${label}, ${(timed ? dateTimeText : dateText)(time)}${compared ? ', in the comparison' : ''}`}
        onPress={onPress}
        className="items-center"
      >
        <View className={`rounded-[13px] border-2 p-px ${ring}`}>
          <Thumb
            photo={photo}
            shape={shape}
            className={shape > 1 ? 'w-[60px]' : 'w-[45px]'}
          />
          {timed && (
            <View className="absolute inset-x-px bottom-px rounded-b-[10px] bg-black/70">
              <Text
                allowFontScaling={false}
                numberOfLines={1}
                className="text-center font-inter-600 text-[10px] leading-[14px] text-white"
              >
                {clockText(time)}
              </Text>
            </View>
          )}
        </View>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          className={`text-[11px] leading-[16px] ${compared ? 'font-inter-600 text-ink' : 'font-inter text-quiet'}`}
        >
          {label}
        </Text>
      </Tap>
    </View>
  );
}
