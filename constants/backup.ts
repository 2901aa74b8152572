import {MB} from './limits';

export const MANIFEST_NAME = 'manifest.json';
export const MANIFEST_VERSION = 1;
export const MANIFEST_MAX_BYTES = 64 * MB;
export const BACKUP_MAX_PHOTOS = 100_000;

/** jszip holds a whole archive in memory; above this, zip.js streams it. */
export const IN_MEMORY_ZIP_MAX_BYTES = 128 * MB;

/** Room for a photo's ZIP headers, its manifest entry or its database row. */
export const OVERHEAD_PER_PHOTO_BYTES = 1500;

/** Holds the originals of a database that could not be opened. */
export const ASIDE_FOLDER = 'aside';

export const ZIP_MIME_TYPE = 'application/zip';
