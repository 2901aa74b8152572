import type {FingerStep, Point} from '@/types/geometry';

export type Finger = Point & {id: number};

/** How the first two fingers that are in both lists moved. Null if none is. */
export function fingerStep(
  before: Finger[],
  after: Finger[],
): FingerStep | null {
  'worklet';
  const moves = after.flatMap(to =>
    before.filter(({id}) => id === to.id).map(from => ({from, to})),
  );
  const one = moves[0];
  if (!one) return null;
  const two = moves[1] ?? one;
  const pose = (
    p: Point,
    q: Point,
  ): {centre: Point; span: number; angle: number} => ({
    centre: {x: (p.x + q.x) / 2, y: (p.y + q.y) / 2},
    span: Math.hypot(q.x - p.x, q.y - p.y),
    angle: (Math.atan2(q.y - p.y, q.x - p.x) * 180) / Math.PI,
  });
  const from = pose(one.from, two.from);
  const to = pose(one.to, two.to);
  const apart = from.span > 0 && to.span > 0;
  return {
    from: from.centre,
    to: to.centre,
    scale: apart ? to.span / from.span : 1,
    turn: apart ? ((to.angle - from.angle + 540) % 360) - 180 : 0,
  };
}
