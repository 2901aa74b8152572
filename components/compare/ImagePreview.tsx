import type {ReactElement} from 'react';
import {View} from 'react-native';

import PhotoImage from '@/components/photo/PhotoImage';
import {useSize} from '@/hooks/common/useSize';
import type {ImageLayout} from '@/rules/compare/compareImage';
import {pairLabels} from '@/rules/compare/comparison';
import {placePhoto} from '@/rules/photo/geometry';
import type {ImageContent} from '@/types/compare';

import ImageArtwork from './ImageArtwork';

type Props = {content: ImageContent; layout: ImageLayout};

export default function ImagePreview({content, layout}: Props): ReactElement {
  const [room, measure] = useSize();
  const {photos, first, labelStyle} = content;
  const labels = pairLabels(photos, first, labelStyle);
  return (
    <View className="min-h-[120px] flex-1 bg-folder p-3">
      <View onLayout={measure} className="flex-1">
        <View
          accessible
          role="img"
          aria-label={`Preview: ${labels.a} and ${labels.b}`}
          className="absolute inset-0 items-center justify-center"
        >
          {room && (
            <View testID="image-preview" aria-hidden>
              <ImageArtwork
                content={content}
                layout={layout}
                scale={placePhoto(layout, room).width / layout.width}
                renderPhoto={side => (
                  <PhotoImage photo={photos[side]} size="screen" />
                )}
              />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}
