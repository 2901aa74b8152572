import {LONGEST_FRAME_TICKS, TICKS_PER_SECOND} from '@/constants/limits';
import {WATERMARK_TEXT} from '@/constants/watermark';
import {photoLabel} from '@/rules/compare/comparison';
import type {Allowance} from '@/rules/paywall/tiers';
import {dayLabel} from '@/rules/photo/days';
import {centredCrop, placeThrough, windowOn} from '@/rules/photo/geometry';
import type {LabelStyle} from '@/types/compare';
import type {Size} from '@/types/geometry';
import type {Dated, Photo} from '@/types/records';
import type {
  ShapeCount,
  Still,
  TimelapseSettings,
  Timing,
  VideoPlan,
  VideoSpec,
  VideoTag,
} from '@/types/video';

import {
  aspectOf,
  onPixels,
  timelapseAspect,
  timelapsePlacer,
  videoSize,
} from './videoFrame';

const FADE_TICKS = 9;
const SWEEP_TICKS = 90;
const REST_TICKS = 30;
const MAX_BITRATE = 40_000_000;
/** What one new photo costs to encode well. */
const BITS_PER_PIXEL = 2.5;
const BLACK = '#000000';

/** What a timelapse needs to know of all its photos, whichever of them are planned. */
export type SeriesOutline = {first: Dated; shapes: ShapeCount[]};

/** The rate is declared truly: at 30, an encoder would starve the stills of bits. */
function specOf(
  size: Size,
  moving: boolean,
  secondsPerPhoto: number,
): VideoSpec {
  const photosPerSecond = (moving ? 2 : 1) / Math.min(secondsPerPhoto, 0.5);
  return {
    ...size,
    area: {x: 0, y: 0, ...size},
    frameRate: TICKS_PER_SECOND / (moving ? 1 : LONGEST_FRAME_TICKS),
    bitrate: Math.round(
      Math.min(
        MAX_BITRATE,
        size.width * size.height * BITS_PER_PIXEL * photosPerSecond,
      ),
    ),
  };
}

function tagsOf(
  label: string | null,
  side: VideoTag['side'],
  {videoShortSidePx: short, watermark}: Allowance,
): VideoTag[] {
  const tags: VideoTag[] = [];
  if (label)
    tags.push({text: label, em: Math.round(short * 0.05), side, edge: 'top'});
  if (watermark)
    tags.push({
      text: WATERMARK_TEXT,
      em: Math.round(short * 0.03),
      side: 'right',
      edge: 'bottom',
    });
  return tags;
}

/** Evenly spaced between 0 and 1, without either. */
function stepsBetween(count: number): number[] {
  return Array.from({length: count}, (_, step) => (step + 1) / (count + 1));
}

/** The stretches of a series that a timelapse uses, as [offset, count]. */
export function timelapseRuns(
  count: number,
  {timelapsePhotos}: Allowance,
): [number, number][] {
  const half = timelapsePhotos / 2;
  return count <= timelapsePhotos
    ? [[0, count]]
    : [
        [0, half],
        [count - half, half],
      ];
}

/** Lasts photos × seconds a photo. A crossfade takes the end of a photo's time. */
export function planTimelapse(
  photos: Photo[],
  {first, shapes}: SeriesOutline,
  settings: TimelapseSettings,
  allowance: Allowance,
): VideoPlan {
  const ticks = Math.round(settings.secondsPerPhoto * TICKS_PER_SECOND);
  const fades = settings.transition === 'crossfade';
  const steps = stepsBetween(
    fades ? Math.min(FADE_TICKS, Math.floor(ticks / 2)) : 0,
  );
  const size = videoSize(timelapseAspect(settings, shapes), allowance);
  const placeOf = timelapsePlacer(settings.fit, shapes, size);
  return {
    spec: specOf(size, fades, settings.secondsPerPhoto),
    // Fill offers no colour, so the one chosen for Fit must not show in it.
    background: settings.fit === 'fit' ? settings.bgColor : BLACK,
    stills: photos.map((photo, index) => ({
      photo,
      label: dayLabel(photo, first),
      place: onPixels(placeOf(photo)),
      tags: tagsOf(
        settings.labels ? dayLabel(photo, first) : null,
        'left',
        allowance,
      ),
      timing: {
        entry: fades && index > 0 ? {effect: 'fade', steps} : undefined,
        ticks: ticks - (index < photos.length - 1 ? steps.length : 0),
      },
    })),
  };
}

/**
 * Compare with its divider dragged from left to right. The earlier photo lies
 * left of the divider there, so the later one is the still that shows first.
 */
export function planSliderVideo(
  [earlier, later]: [Photo, Photo],
  first: Dated,
  labelStyle: LabelStyle,
  allowance: Allowance,
): VideoPlan {
  const window = windowOn([earlier, later]);
  const size = videoSize(aspectOf(window), allowance);
  const still = (
    photo: Photo,
    side: VideoTag['side'],
    timing: Timing,
  ): Still => ({
    photo,
    label: photoLabel(photo, first, labelStyle),
    place: onPixels(placeThrough(photo, window, size)),
    tags: tagsOf(photoLabel(photo, first, labelStyle), side, allowance),
    timing,
  });
  const steps = stepsBetween(SWEEP_TICKS).map(
    step => (1 - Math.cos(Math.PI * step)) / 2,
  );
  return {
    spec: {...specOf(size, true, 1), area: centredCrop(size, window)},
    background: BLACK,
    stills: [
      still(later, 'right', {ticks: REST_TICKS}),
      still(earlier, 'left', {
        entry: {effect: 'sweep', steps},
        ticks: REST_TICKS,
      }),
    ],
  };
}

export function planTicks({stills}: VideoPlan): number {
  return stills.reduce(
    (sum, {timing: {entry, ticks}}) => sum + (entry?.steps.length ?? 0) + ticks,
    0,
  );
}

/** "3:41", or "1:02:05". */
export function lengthText(seconds: number): string {
  const whole = Math.max(1, Math.round(seconds));
  const [hours, minutes] = [
    Math.floor(whole / 3600),
    Math.floor(whole / 60) % 60,
  ];
  const padded = (part: number): string => String(part).padStart(2, '0');
  return `${hours ? `${hours}:${padded(minutes)}` : minutes}:${padded(whole % 60)}`;
}
