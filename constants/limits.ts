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
