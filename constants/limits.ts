export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const MB = 1_000_000;

export const NAME_MAX_CHARS = 60;
export const NOTE_MAX_CHARS = 2000;
export const EVERY_MIN_DAYS = 2;
export const EVERY_MAX_DAYS = 30;

export const FREE_ACTIVE_PROJECTS = 2;
export const OFFLINE_GRACE_MS = 3 * DAY_MS;
export const STORE_TIMEOUT_MS = 8000;

export const UNDO_MS = 5000;
export const LOW_STORAGE_BYTES = 200 * MB;

/** The long side of each smaller copy of a photo. */
export const COPY_EDGE_PX = {screen: 1920, thumb: 400} as const;
export const COPY_QUALITY = 0.85;
export const ORIGINAL_QUALITY = 0.95;

/** Video time is counted in ticks: one frame of movement each. */
export const TICKS_PER_SECOND = 30;
/** Some players and sites mishandle a frame that lasts over 0.1 s. */
export const LONGEST_FRAME_TICKS = 3;
export const SECONDS_PER_PHOTO = {min: 0.1, max: 2, step: 0.1};

export const ALIGN_RANGES = {
  scale: {min: 0.5, max: 3, step: 0.01},
  rotation: {min: -45, max: 45, step: 0.1},
  dx: {min: -1, max: 1, step: 0.002},
  dy: {min: -1, max: 1, step: 0.002},
};

export const LOCK_AFTER_MS = 30_000;

export const EARLIEST_DATE_MS = Date.UTC(1900, 0, 1);

/** A screen lower than this is a phone on its side. */
export const LOW_SCREEN_PT = 500;
