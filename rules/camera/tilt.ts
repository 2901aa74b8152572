import type {Lens, Pose, Vector} from '@/types/camera';

// Tilt is worked on the direction of "up" as the phone feels it, since pitch and
// roll alone lose their meaning when it points straight down.

const DEGREE = Math.PI / 180;
/** Past this pitch, the plain level is for pointing straight down or up. */
const FLAT_FROM = 70;
/** The gap keeps a hand's tremor from buzzing again and again. */
const SETTLES_WITHIN = 1;
const UNSETTLES_PAST = 1.6;

const sin = (degrees: number): number => Math.sin(degrees * DEGREE);
const cos = (degrees: number): number => Math.cos(degrees * DEGREE);

export type Tilt = {
  /** 0 when upright, and 90 with the screen facing the sky. */
  pitch: number;
  /** Clockwise. */
  roll: number;
};

/** Where the aim lies from the middle of the preview, and how it is turned. In degrees. */
export type TiltError = {
  right: number;
  down: number;
  clockwise: number;
  total: number;
};

/** From a browser's `deviceorientation` angles. */
export function upFromAngles(beta: number, gamma: number): Vector {
  return {x: -cos(beta) * sin(gamma), y: sin(beta), z: cos(beta) * cos(gamma)};
}

/** From the phone's own axes to those of a layout that is upright at this clockwise turn. */
export function inLayout({x, y, z}: Vector, turn: number): Vector {
  return {
    x: x * cos(turn) + y * sin(turn),
    y: y * cos(turn) - x * sin(turn),
    z,
  };
}

/** Steadies an accelerometer alike at any rate of readings. */
export function steadied(old: Vector, next: Vector, seconds: number): Vector {
  const kept = Math.exp(-seconds / 0.15);
  const mix = (axis: keyof Vector): number =>
    old[axis] * kept + next[axis] * (1 - kept);
  return {x: mix('x'), y: mix('y'), z: mix('z')};
}

export function tiltOf({x, y, z}: Vector): Tilt {
  return {
    pitch: Math.atan2(z, Math.hypot(x, y)) / DEGREE,
    roll: Math.atan2(-x, y) / DEGREE,
  };
}

function upOf({pitch, roll}: Tilt): Vector {
  return {x: -cos(pitch) * sin(roll), y: cos(pitch) * cos(roll), z: sin(pitch)};
}

export function poseOf(tilt: Tilt | null, zoom: number): Pose {
  const rounded = (value: number): number => Math.round(value * 100) / 100 + 0;
  return {
    pitch: tilt && rounded(tilt.pitch),
    roll: tilt && rounded(tilt.roll),
    zoom,
  };
}

function nearestLevel({pitch}: Tilt): Tilt {
  return {
    pitch: Math.abs(pitch) > FLAT_FROM ? Math.sign(pitch) * 90 : pitch,
    roll: 0,
  };
}

/** How far the phone is from `aim`, or from level when there is none. */
export function tiltError(held: Tilt, aim: Tilt | null, lens: Lens): TiltError {
  const a = upOf(held);
  const b = upOf(aim ?? nearestLevel(held));
  const axis = {
    x: a.y * b.z - a.z * b.y,
    y: a.z * b.x - a.x * b.z,
    z: a.x * b.y - a.y * b.x,
  };
  const length = Math.hypot(axis.x, axis.y, axis.z);
  const total = Math.atan2(length, a.x * b.x + a.y * b.y + a.z * b.z) / DEGREE;
  const scale = length && total / length;
  // The mark moves with the scene, which a mirror moves the other way.
  const shift = lens === 'front' ? -scale : scale;
  return {
    right: axis.y * shift,
    down: axis.x * shift,
    clockwise: axis.z * scale,
    total,
  };
}

export function isSettled({total}: TiltError, was: boolean): boolean {
  return total <= (was ? UNSETTLES_PAST : SETTLES_WITHIN);
}
