import {MB} from './limits';

export const MANIFEST_NAME = 'manifest.json';
export const MANIFEST_VERSION = 1;
export const MANIFEST_MAX_BYTES = 64 * MB;
export const BACKUP_MAX_PHOTOS = 100_000;
export const BACKUP_MAX_PROJECTS = 10_000;

/** Ids become file names, so they hold no dot and no slash. */
export const RECORD_ID = /^[\w-]{1,64}$/;
/** /project/new is the editor's address. */
export const RESERVED_ID = 'new';

/** For a file that was found already broken: nothing matches it. */
export const UNKNOWN_SHA256 = '0'.repeat(64);

/** Recorded for removal during a restore, so a launch that finds it knows that one was cut short. */
export const RESTORE_UNDER_WAY = 'tmp/restoring';

/** jszip holds a whole archive in memory; above this, zip.js streams it. */
export const IN_MEMORY_ZIP_MAX_BYTES = 32 * MB;

/** Room for a photo's ZIP headers, its manifest entry or its database row. */
export const OVERHEAD_PER_PHOTO_BYTES = 1500;

/** Where release 1.0.0 left the originals of a database that it could not open. */
export const ASIDE_FOLDER = 'aside';

export const ZIP_MIME_TYPE = 'application/zip';
