import {Fragment, type ReactElement} from 'react';
import {PixelRatio, Text, View, type ViewStyle} from 'react-native';

import {PALETTES} from '@/constants/palette';
import {WATERMARK_TEXT} from '@/constants/watermark';
import type {CaptureTarget} from '@/hooks/compare/useImageCapture';
import {type ImageLayout, sourceFor} from '@/rules/compare/compareImage';
import {photoLabel, SIDES, timeBetween} from '@/rules/compare/comparison';
import {wallTimeOf} from '@/rules/photo/days';
import type {LabelStyle, Pair} from '@/types/compare';
import type {Rect, Size} from '@/types/geometry';
import type {Photo} from '@/types/records';
import {dateText} from '@/utils/dateText';

import CanvasPhoto from './CanvasPhoto';

export type ImageContent = {
  photos: Pair<Photo>;
  first: Photo;
  labelStyle: LabelStyle;
  watermark: boolean;
};

type Props = {
  layout: ImageLayout;
  content: ImageContent;
  target: CaptureTarget;
};

const {card, ink, quiet, link} = PALETTES.light;

const TYPE = {
  label: {px: 64, fontFamily: 'Inter800', color: ink},
  detail: {px: 36, fontFamily: 'Inter400', color: quiet},
  watermark: {px: 36, fontFamily: 'Inter700', color: link},
};

/** The view that is captured: unseen, with one device pixel per pixel of the file. */
export default function ImageCanvas({
  layout,
  content: {photos, first, labelStyle, watermark},
  target,
}: Props): ReactElement {
  const density = PixelRatio.get();
  const sized = ({width, height}: Size): Size => ({
    width: width / density,
    height: height / density,
  });
  const at = (rect: Rect): ViewStyle => ({
    position: 'absolute',
    left: rect.x / density,
    top: rect.y / density,
    ...sized(rect),
  });
  const text = (kind: keyof typeof TYPE, words: string): ReactElement => {
    const {px, ...font} = TYPE[kind];
    const fontSize = (px * layout.unit) / density;
    return (
      <Text
        allowFontScaling={false}
        style={{...font, fontSize, lineHeight: fontSize * 1.25}}
      >
        {words}
      </Text>
    );
  };
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute left-0 top-0 h-px w-px overflow-hidden opacity-0"
    >
      <View
        ref={target.view}
        testID="comparison-canvas"
        collapsable={false}
        style={{position: 'absolute', ...sized(layout), backgroundColor: card}}
      >
        {SIDES.map(side => {
          const photo = photos[side];
          const cell = layout.cells[side];
          return (
            <Fragment key={side}>
              <View style={at(cell.photo)}>
                <CanvasPhoto
                  photo={photo}
                  size={sourceFor(photo, cell.photo)}
                  frame={sized(cell.photo)}
                  onDrawn={() => target.onDrawn(side)}
                  onFault={target.onFault}
                />
              </View>
              <View
                className="items-center justify-center"
                style={at(cell.caption)}
              >
                {text('label', photoLabel(photo, first, labelStyle))}
                {text('detail', dateText(wallTimeOf(photo)))}
              </View>
            </Fragment>
          );
        })}
        <View
          className={`flex-row items-center ${watermark ? 'justify-between' : 'justify-center'}`}
          style={at(layout.footer)}
        >
          {text('detail', `${timeBetween(photos, labelStyle)} apart`)}
          {watermark && text('watermark', WATERMARK_TEXT)}
        </View>
      </View>
    </View>
  );
}
