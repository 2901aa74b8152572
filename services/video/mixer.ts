import {OVER_PHOTO} from '@/constants/palette';
import {DIVIDER_PX} from '@/constants/video';
import {canvasOf} from '@/services/browser/canvas';
import type {Timing, VideoSpec} from '@/types/video';

export type StillImage = ImageBitmap | VideoFrame;

type Mixer = (
  under: StillImage,
  over: StillImage,
  effect: NonNullable<Timing['entry']>['effect'],
  amount: number,
) => VideoFrame;

/** Makes the frames between two stills beside the encoder, so that none crosses a bridge. */
export function createMixer({width, height, area}: VideoSpec): Mixer {
  const context = canvasOf({width, height});
  context.fillStyle = OVER_PHOTO.line;
  return (under, over, effect, amount) => {
    context.globalAlpha = 1;
    context.drawImage(under, 0, 0);
    if (effect === 'fade') {
      context.globalAlpha = amount;
      context.drawImage(over, 0, 0);
    } else {
      const edge = Math.ceil(area.x + area.width * amount);
      context.drawImage(over, 0, 0, edge, height, 0, 0, edge, height);
      context.fillRect(edge - DIVIDER_PX / 2, area.y, DIVIDER_PX, area.height);
    }
    return new VideoFrame(context.canvas, {timestamp: 0, alpha: 'discard'});
  };
}
