import {Fragment, type ReactElement, type ReactNode} from 'react';
import {Text, View, type ViewStyle} from 'react-native';

import Placed from '@/components/photo/Placed';
import {PALETTES} from '@/constants/palette';
import {WATERMARK_TEXT} from '@/constants/watermark';
import type {ImageLayout} from '@/rules/compare/compareImage';
import {
  eachSide,
  photoLabel,
  shareDay,
  SIDES,
  timeBetween,
} from '@/rules/compare/comparison';
import {fittedSize} from '@/rules/compare/textFit';
import {wallTimeOf} from '@/rules/photo/days';
import type {ImageContent, Side} from '@/types/compare';
import type {Rect, Size} from '@/types/geometry';
import {dateText, dateTimeText} from '@/utils/dateText';

type Props = {
  content: ImageContent;
  layout: ImageLayout;
  /** Points to a pixel of the file. */
  scale: number;
  renderPhoto(side: Side): ReactNode;
};

const FONTS = {
  title: ['Inter800', 'ink'],
  label: ['Inter800', 'ink'],
  date: ['Inter400', 'quiet'],
  span: ['Inter600', 'quiet'],
  watermark: ['Inter700', 'link'],
} as const;

const CAPTIONS = {
  under: 'justify-center',
  beside: 'justify-center',
  line: 'flex-row items-center justify-between',
};

/** The saved image as views, for its preview and for its capture alike. */
export default function ImageArtwork({
  content,
  layout,
  scale,
  renderPhoto,
}: Props): ReactElement {
  const {photos, first, projectName, labelStyle, style, watermark} = content;
  const {cells, captions, title, rail, footer, unit} = layout;
  const palette = PALETTES[style.dark ? 'dark' : 'light'];
  const sized = ({width, height}: Size): Size => ({
    width: width * scale,
    height: height * scale,
  });
  const at = (rect: Rect): ViewStyle => ({
    position: 'absolute',
    left: rect.x * scale,
    top: rect.y * scale,
    ...sized(rect),
  });
  const text = (
    kind: keyof typeof FONTS,
    words: string,
    px: number,
  ): ReactElement => (
    <Text
      allowFontScaling={false}
      style={{
        fontFamily: FONTS[kind][0],
        color: palette[FONTS[kind][1]],
        fontSize: px * scale,
        lineHeight: px * scale * 1.2,
      }}
    >
      {words}
    </Text>
  );

  const labels = eachSide(side => photoLabel(photos[side], first, labelStyle));
  const dates = eachSide(side =>
    (shareDay(photos) ? dateTimeText : dateText)(wallTimeOf(photos[side])),
  );
  const room =
    Math.min(cells.a.caption.width, cells.b.caption.width) /
    (captions === 'line' ? 2 : 1);
  const labelPx = fittedSize(
    [labels.a, labels.b],
    room,
    (captions === 'beside' ? 76 : 60) * unit,
  );
  const datePx = fittedSize([dates.a, dates.b], room, 38 * unit);
  const span = `${timeBetween(photos, labelStyle)} apart`;
  const footerPx = fittedSize(
    [watermark ? span + WATERMARK_TEXT : span],
    footer.width,
    32 * unit,
  );
  // A long name takes two smaller lines.
  const titlePx = Math.max(
    fittedSize([projectName], title.width, 60 * unit),
    fittedSize([projectName], title.width * 1.7, 36 * unit),
  );

  return (
    <View style={{...sized(layout), backgroundColor: palette.ground}}>
      {style.name && (
        <View className="justify-center overflow-hidden" style={at(title)}>
          {text('title', projectName, titlePx)}
        </View>
      )}
      {SIDES.map(side => (
        <Fragment key={side}>
          <View
            style={{...at(cells[side].photo), backgroundColor: palette.folder}}
          >
            <Placed
              photo={photos[side]}
              frame={sized(cells[side].photo)}
              window={cells[side].window}
            >
              {renderPhoto(side)}
            </Placed>
          </View>
          <View className={CAPTIONS[captions]} style={at(cells[side].caption)}>
            {text('label', labels[side], labelPx)}
            {style.dates && text('date', dates[side], datePx)}
          </View>
        </Fragment>
      ))}
      {rail && (
        <View
          className="flex-row items-center"
          style={{...at(rail), gap: 20 * unit * scale}}
        >
          <View
            className="h-full"
            style={{width: 6 * unit * scale, backgroundColor: palette.accent}}
          />
          <View className="flex-1">{text('span', span, 34 * unit)}</View>
        </View>
      )}
      <View
        className={`flex-row items-end ${rail ? 'justify-end' : 'justify-between'}`}
        style={at(footer)}
      >
        {!rail && text('span', span, footerPx)}
        {watermark && text('watermark', WATERMARK_TEXT, footerPx)}
      </View>
    </View>
  );
}
