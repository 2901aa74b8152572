import type {Rect, Size} from './geometry';
import type {Bytes} from './services';

/** A picture that the camera left outside the journal. */
export type Capture = Size & {uri: string};

/** Applied in this order: turn clockwise, crop, flip left to right. */
export type CaptureEdit = {turn: number; crop: Rect; flip: boolean};

export type Imaging = {
  /**
   * Writes upright JPEG copies, largest first; each appears whole or not at all.
   * They are turned clockwise by `quarterTurns`, and all sizes are after that.
   */
  makeCopies(
    original: Size & {path: string; quarterTurns?: number},
    copies: (Size & {path: string})[],
  ): Promise<void>;
  editCapture(capture: Capture, edit: CaptureEdit): Promise<Capture>;
  readCapture(capture: Capture): Promise<Bytes>;
  discardCapture(capture: Capture): Promise<void>;
  /** Removes pictures that the camera, picker and decoders left outside the journal. */
  clearLeftovers(): Promise<void>;
};
