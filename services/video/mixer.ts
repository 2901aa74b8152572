import {OVER_PHOTO} from '@/constants/palette';
import {DIVIDER_PX} from '@/constants/video';
import {canvasOf} from '@/services/browser/canvas';
import type {Timing, VideoSpec} from '@/types/video';

type Mixer = (
  under: VideoFrame,
  over: VideoFrame,
  entry: NonNullable<Timing['entry']>,
) => Iterable<VideoFrame>;

/** Makes the frames between two stills beside the encoder, so that none crosses a bridge. */
export function createMixer({width, height, area}: VideoSpec): Mixer {
  const size = {width, height};
  const mixed = canvasOf(size);
  mixed.fillStyle = OVER_PHOTO.line;
  // A frame is converted each time it is drawn, so each is drawn once, to a layer.
  let [below, above] = [canvasOf(size), canvasOf(size)];
  let lastOver: VideoFrame | undefined;

  return function* (under, over, {effect, steps}) {
    [below, above] = [above, below];
    if (under !== lastOver) below.drawImage(under, 0, 0);
    above.drawImage((lastOver = over), 0, 0);
    for (const step of steps) {
      mixed.globalAlpha = 1;
      mixed.drawImage(below.canvas, 0, 0);
      if (effect === 'fade') {
        mixed.globalAlpha = step;
        mixed.drawImage(above.canvas, 0, 0);
      } else {
        const edge = Math.ceil(area.x + area.width * step);
        mixed.drawImage(above.canvas, 0, 0, edge, height, 0, 0, edge, height);
        mixed.fillRect(edge - DIVIDER_PX / 2, area.y, DIVIDER_PX, area.height);
      }
      yield new VideoFrame(mixed.canvas, {timestamp: 0, alpha: 'discard'});
    }
  };
}
