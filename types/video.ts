import type {Size} from './geometry';
import type {Photo} from './records';

/** A whole frame made from one photo: background, photo, label and watermark. */
export type Still = {photo: Photo; label: string | null};

/** One distinct picture. Its still may have the next one mixed over it. */
export type VideoPicture = {
  still: number;
  next?: {effect: 'fade' | 'wipe'; amount: number};
  ticks: number;
};

export type VideoSpec = Size & {frameRate: number; bitrate: number};

export type VideoPlan = {
  spec: VideoSpec;
  framing: 'fit' | 'fill';
  background: string;
  watermark: boolean;
  stills: Still[];
  pictures: VideoPicture[];
};

/** RGBA bytes, or a JPEG in base64 where it must cross into a web view. */
export type FramePixels = Uint8Array | string;
export type Frame = {pixels: FramePixels; ticks: number};
export type VideoFormat = 'mp4' | 'webm';

export type EncodeJob = {
  spec: VideoSpec;
  /** Null after the last. A frame's pixels last until the next call. */
  nextFrame(): Promise<Frame | null>;
  write(bytes: Uint8Array<ArrayBuffer>, position: number): Promise<void>;
};

export type Painter = {
  paint(picture: VideoPicture): Promise<FramePixels>;
  close(): Promise<void>;
};

export type VideoTools = {
  /** `read` gives the JPEG to draw for a photo. */
  openPainter(
    plan: VideoPlan,
    read: (photo: Photo) => Promise<Uint8Array<ArrayBuffer>>,
  ): Promise<Painter>;
  encode(job: EncodeJob, signal: AbortSignal): Promise<VideoFormat>;
};

/** An EncodeJob as it crosses into a web view, where only JSON can go. */
export type EncoderBridge = Pick<EncodeJob, 'spec' | 'nextFrame'> & {
  write(base64: string, position: number): Promise<void>;
  finish(format: VideoFormat): Promise<void>;
  fail(code: EncoderFault, detail?: string): Promise<void>;
};

export type TimelapseSettings = {
  secondsPerPhoto: number;
  transition: 'cut' | 'crossfade';
  aspect: 'portrait' | 'square' | 'wide';
  labels: boolean;
  fit: 'fill' | 'fit';
  bgColor: string;
};

export type EncoderFault =
  'insecurePage' | 'noCodec' | 'encoderStopped' | 'unknown';
