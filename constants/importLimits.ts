import {MB} from './limits';

export const FILE_MAX_BYTES = 200 * MB;
export const JPEG_MAX_MEGAPIXELS = 250;
/** Lower, because other formats are decoded whole to be converted. */
export const CONVERTED_MAX_MEGAPIXELS = 64;

/** Files above this are read one at a time. */
export const HEAVY_FILE_BYTES = 30 * MB;
/** About what a photo's two smaller copies take. */
export const COPIES_BYTES = 0.7 * MB;

/** How many of the latest photos the progress screen shows. */
export const ARRIVALS_SHOWN = 12;
export const ARRIVAL_PAUSE_MS = 400;
