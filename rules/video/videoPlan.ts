import {LONGEST_FRAME_TICKS, TICKS_PER_SECOND} from '@/constants/limits';
import {photoLabel} from '@/rules/compare/comparison';
import type {Allowance} from '@/rules/paywall/tiers';
import {dayLabel} from '@/rules/photo/days';
import {isLandscape} from '@/rules/photo/geometry';
import type {Comparison} from '@/types/compare';
import type {Size} from '@/types/geometry';
import type {Dated, Photo} from '@/types/records';
import type {
  TimelapseSettings,
  VideoPicture,
  VideoPlan,
  VideoSpec,
} from '@/types/video';

const FADE_TICKS = 9;
const SWEEP_TICKS = 90;
const REST_TICKS = 30;
const MAX_BITRATE = 40_000_000;
/** What one new photo costs to encode well. */
const BITS_PER_PIXEL = 2.5;

function videoSize(
  aspect: TimelapseSettings['aspect'],
  {videoShortSidePx: short}: Allowance,
): Size {
  const long = (short * 16) / 9;
  return {
    width: aspect === 'wide' ? long : short,
    height: aspect === 'portrait' ? long : short,
  };
}

/** The rate is declared truly: at 30, an encoder would starve the stills of bits. */
function specOf(
  size: Size,
  moving: boolean,
  secondsPerPhoto: number,
): VideoSpec {
  const photosPerSecond = (moving ? 2 : 1) / Math.min(secondsPerPhoto, 0.5);
  return {
    ...size,
    frameRate: TICKS_PER_SECOND / (moving ? 1 : LONGEST_FRAME_TICKS),
    bitrate: Math.round(
      Math.min(
        MAX_BITRATE,
        size.width * size.height * BITS_PER_PIXEL * photosPerSecond,
      ),
    ),
  };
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
  settings: TimelapseSettings,
  allowance: Allowance,
): VideoPlan {
  const ticks = Math.round(settings.secondsPerPhoto * TICKS_PER_SECOND);
  const fades = settings.transition === 'crossfade';
  const fadeTicks = fades ? Math.min(FADE_TICKS, Math.floor(ticks / 2)) : 0;
  return {
    spec: specOf(
      videoSize(settings.aspect, allowance),
      fades,
      settings.secondsPerPhoto,
    ),
    framing: settings.fit,
    background: settings.bgColor,
    watermark: allowance.watermark,
    stills: photos.map(photo => ({
      photo,
      label: settings.labels ? dayLabel(photo, photos[0]!) : null,
    })),
    pictures: photos.flatMap((_, still): VideoPicture[] => {
      const steps = still < photos.length - 1 ? fadeTicks : 0;
      return [
        {still, ticks: ticks - steps},
        ...Array.from({length: steps}, (_, step) => ({
          still,
          next: {effect: 'fade' as const, amount: (step + 1) / (steps + 1)},
          ticks: 1,
        })),
      ];
    }),
  };
}

/** The divider sweeps left to right, uncovering the second photo. */
export function planSliderVideo(
  pair: [Photo, Photo],
  first: Dated,
  labelStyle: Comparison['labelStyle'],
  allowance: Allowance,
): VideoPlan {
  const [before] = pair;
  const upright = before.width === before.height ? 'square' : 'portrait';
  return {
    spec: specOf(
      videoSize(isLandscape(before) ? 'wide' : upright, allowance),
      true,
      1,
    ),
    framing: 'fit',
    background: '#000000',
    watermark: allowance.watermark,
    stills: pair.map(photo => ({
      photo,
      label: photoLabel(photo, first, labelStyle),
    })),
    pictures: [
      {still: 0, ticks: REST_TICKS},
      ...Array.from({length: SWEEP_TICKS}, (_, step) => ({
        still: 0,
        next: {
          effect: 'wipe' as const,
          amount:
            (1 - Math.cos((Math.PI * (step + 1)) / (SWEEP_TICKS + 1))) / 2,
        },
        ticks: 1,
      })),
      {still: 1, ticks: REST_TICKS},
    ],
  };
}

export function planSeconds({pictures}: VideoPlan): number {
  return pictures.reduce((sum, {ticks}) => sum + ticks, 0) / TICKS_PER_SECOND;
}
