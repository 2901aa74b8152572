import {ALIGN_RANGES} from '@/constants/limits';
import type {FingerStep, Rect} from '@/types/geometry';
import type {Transform} from '@/types/records';
import {clamp} from '@/utils/numbers';

/**
 * The transform that keeps under the fingers what they hold. `rest` is where
 * the photo lies in their frame with no transform.
 */
export function followFingers(
  now: Transform,
  {from, to, scale, turn}: FingerStep,
  rest: Rect,
): Transform {
  'worklet';
  const within = (key: keyof Transform, value: number): number =>
    clamp(value, ALIGN_RANGES[key].min, ALIGN_RANGES[key].max);
  const next = {
    scale: within('scale', now.scale * scale),
    rotation: within('rotation', now.rotation + turn),
  };
  const growth = next.scale / now.scale;
  const radians = ((next.rotation - now.rotation) * Math.PI) / 180;
  const cos = growth * Math.cos(radians);
  const sin = growth * Math.sin(radians);
  // From the fingers to the photo's centre, which swings about them.
  const x = rest.x + rest.width * (0.5 + now.dx) - from.x;
  const y = rest.y + rest.height * (0.5 + now.dy) - from.y;
  return {
    ...next,
    dx: within('dx', (to.x + x * cos - y * sin - rest.x) / rest.width - 0.5),
    dy: within('dy', (to.y + x * sin + y * cos - rest.y) / rest.height - 0.5),
  };
}
