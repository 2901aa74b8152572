import type {ReactElement} from 'react';
import {PixelRatio, View} from 'react-native';

import {PALETTES} from '@/constants/palette';
import type {ImageCapture} from '@/hooks/compare/useImageCapture';
import {imageLayout, sourceFor} from '@/rules/compare/compareImage';

import ImageArtwork from './ImageArtwork';
import WatchedPhoto from './WatchedPhoto';

type Props = {capture: ImageCapture};

/** The view that is captured: unseen, with one device pixel per pixel of the file. */
export default function ImageCanvas({
  capture: {content, view, onDrawn, onFault},
}: Props): ReactElement {
  const {photos, style} = content;
  const layout = imageLayout(photos, style);
  const scale = 1 / PixelRatio.get();
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute left-0 top-0 h-px w-px overflow-hidden opacity-0"
    >
      <View
        ref={view}
        testID="comparison-canvas"
        collapsable={false}
        style={{
          position: 'absolute',
          width: layout.width * scale,
          height: layout.height * scale,
          backgroundColor: PALETTES[style.dark ? 'dark' : 'light'].ground,
        }}
      >
        <ImageArtwork
          content={content}
          layout={layout}
          scale={scale}
          renderPhoto={side => (
            <WatchedPhoto
              photo={photos[side]}
              size={sourceFor(photos[side], layout.cells[side])}
              onDrawn={() => onDrawn(side)}
              onFault={onFault}
            />
          )}
        />
      </View>
    </View>
  );
}
