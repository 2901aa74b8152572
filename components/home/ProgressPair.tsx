import type {ReactElement} from 'react';
import {PixelRatio, View} from 'react-native';

import Icon from '@/components/common/Icon';
import PhotoImage from '@/components/photo/PhotoImage';
import PhotoTag from '@/components/photo/PhotoTag';
import {dayLabel} from '@/rules/photo/days';
import {tileShape} from '@/rules/photo/tiles';
import type {Photo, ProjectSummary} from '@/types/records';

type Props = {project: ProjectSummary; first: Photo; after?: Photo};

/** On a dense screen a card is larger than the small copy. */
const SHARP = PixelRatio.get() >= 2;

export default function ProgressPair({
  project,
  first,
  after,
}: Props): ReactElement {
  const style = {aspectRatio: tileShape(project)};
  return (
    <View className="flex-row gap-1.5">
      {[first, after].map((photo, side) =>
        photo ? (
          <View
            key={side}
            className="flex-1 overflow-hidden rounded-[10px] bg-folder"
            style={style}
          >
            <PhotoImage photo={photo} size="thumb" contentFit="cover" />
            {SHARP && (
              <PhotoImage
                photo={photo}
                size="screen"
                contentFit="cover"
                quiet
              />
            )}
            <PhotoTag
              text={dayLabel(photo, first)}
              className="absolute bottom-1.5 left-1.5"
            />
          </View>
        ) : (
          <View
            key={side}
            className="flex-1 items-center justify-center rounded-[10px] bg-folder"
            style={style}
          >
            <Icon name="image-outline" size={28} />
          </View>
        ),
      )}
    </View>
  );
}
