import type {Placement, Rect, Size} from './geometry';
import type {Photo} from './records';

/** One size of photo in a series, and how many have it. */
export type ShapeCount = Size & {count: number};

/** Text on a dark pill in a corner. `em` is its size in the video's pixels. */
export type VideoTag = {
  text: string;
  em: number;
  side: 'left' | 'right';
  edge: 'top' | 'bottom';
};

export type Timing = {
  /** How it comes in over the still before it: one tick for each step, from 0 to 1. */
  entry?: {effect: 'fade' | 'sweep'; steps: number[]};
  /** How long it then stays. */
  ticks: number;
};

/** A whole frame made from one photo. Skia draws each once. */
export type Still = {
  photo: Photo;
  /** "Day 15", whether or not a tag shows it. */
  label: string;
  place: Placement;
  tags: VideoTag[];
  timing: Timing;
};

export type VideoSpec = Size & {
  /** The part of the frame that holds the photos and their tags. */
  area: Rect;
  frameRate: number;
  bitrate: number;
};

export type VideoPlan = {spec: VideoSpec; background: string; stills: Still[]};

/** A frame, or a JPEG in base64 where it must cross into a web view. */
export type FramePixels = VideoFrame | string;
export type PaintedStill = Timing & {pixels: FramePixels};
export type VideoFormat = 'mp4' | 'webm';

export type EncodeJob = {
  spec: VideoSpec;
  /** Null after the last. */
  nextStill(): Promise<PaintedStill | null>;
  /** Hears how much of the video is encoded, and rejects once it is not wanted. */
  reached(ticks: number): Promise<void>;
  write(bytes: Uint8Array<ArrayBuffer>, position: number): Promise<void>;
};

export type Painter = {
  /** Calls may overlap, and must all have ended before `close`. */
  paint(still: Still, jpeg: Uint8Array<ArrayBuffer>): Promise<FramePixels>;
  close(): void;
};

export type VideoTools = {
  openPainter(plan: VideoPlan): Promise<Painter>;
  encode(job: EncodeJob, signal: AbortSignal): Promise<VideoFormat>;
};

/** An EncodeJob as it crosses into a web view, where only JSON can go. */
export type EncoderBridge = Omit<EncodeJob, 'write'> & {
  write(base64: string, position: number): Promise<void>;
  finish(format: VideoFormat): Promise<void>;
  fail(code: EncoderFault, detail?: string): Promise<void>;
};

export type VideoAspect = 'portrait' | 'square' | 'wide';

export type TimelapseSettings = {
  secondsPerPhoto: number;
  transition: 'cut' | 'crossfade';
  /** Null, until the user picks one, follows the photos' shape. */
  aspect: VideoAspect | null;
  labels: boolean;
  fit: 'fill' | 'fit';
  bgColor: string;
};

export type EncoderFault =
  'insecurePage' | 'noCodec' | 'encoderStopped' | 'unknown';
