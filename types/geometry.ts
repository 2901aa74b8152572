export type Size = {width: number; height: number};
export type Point = {x: number; y: number};
export type Rect = Point & Size;

/** A rectangle, then turned clockwise about its centre by `rotation` degrees. */
export type Placement = Rect & {rotation: number};

/** How fingers moved: their centre, then how much they spread and turned (degrees clockwise). */
export type FingerStep = {from: Point; to: Point; scale: number; turn: number};
