import type {ReactElement} from 'react';
import {View} from 'react-native';

import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import Thumb from '@/components/photo/Thumb';
import {usePhotoAt} from '@/hooks/photo/usePhotoAt';
import {dayLabel, wallTimeOf} from '@/rules/photo/days';
import type {Photo} from '@/types/records';
import {dateText} from '@/utils/dateText';

type Props = {
  first: Photo;
  place: number;
  /** On the side that is being changed. */
  current: boolean;
  /** On either side. */
  compared: boolean;
  onPress(): void;
};

export const STRIP_CELL_PT = 62;

const CELL = {width: STRIP_CELL_PT, height: 76};

export default function StripCell({
  first,
  place,
  current,
  compared,
  onPress,
}: Props): ReactElement {
  const photo = usePhotoAt(first.projectId, place);
  if (!photo) return <View style={CELL} />;
  const day = dayLabel(photo, first);
  const ring = current
    ? 'border-link'
    : compared
      ? 'border-dashed border-quiet'
      : 'border-transparent';
  return (
    <View style={CELL}>
      <Tap
        aria-label={`${day}, ${dateText(wallTimeOf(photo))}${compared ? ', in the comparison' : ''}`}
        onPress={onPress}
        className="items-center"
      >
        <View className={`rounded-[14px] border-2 p-0.5 ${ring}`}>
          <Thumb photo={photo} className="h-[50px] w-[50px]" />
        </View>
        <Txt
          kind={compared ? 'tag' : 'hint'}
          tone={compared ? 'ink' : 'quiet'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.1}
        >
          {day}
        </Txt>
      </Tap>
    </View>
  );
}
