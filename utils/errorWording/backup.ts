import {
  BACKUP_MAX_PHOTOS,
  BACKUP_MAX_PROJECTS,
  MANIFEST_MAX_BYTES,
  MANIFEST_NAME,
} from '@/constants/backup';
import {FILE_MAX_BYTES, JPEG_MAX_MEGAPIXELS} from '@/constants/importLimits';
import {nameList} from '@/utils/nameList';
import {grouped, sizeText} from '@/utils/text';

const PHOTO_FAULTS = {
  missing: 'missing',
  damaged: 'damaged',
  size: 'damaged, and not of the declared size',
  tooLarge: `over the limit of ${sizeText(FILE_MAX_BYTES)} or ${JPEG_MAX_MEGAPIXELS} megapixels`,
};

export type PhotoFault = keyof typeof PHOTO_FAULTS;
export type PhotoFaults = {fault: PhotoFault; name: string}[];

function faultsText({faults}: {faults: PhotoFaults}): string {
  return Object.entries(PHOTO_FAULTS)
    .flatMap(([kind, words]) => {
      const names = faults
        .filter(({fault}) => fault === kind)
        .map(({name}) => name);
      if (names.length === 0) return [];
      return names.length === 1
        ? `A photo in this backup (${names[0]}) is ${words}.`
        : `${grouped(names.length)} photos in this backup (${nameList(names)}) are ${words}.`;
    })
    .join(' ');
}

const MANIFEST_FAULTS = {
  bytes: 'its bytes do not match the ZIP’s record of them',
  notJson: 'it is not JSON in UTF-8',
  projectIds: 'two projects share an id',
  photoIds: 'two photos share an id',
  noProject: 'a photo belongs to a project that is not listed',
  pathOutside: 'a path leaves the photos folder',
};

export type ManifestFault = keyof typeof MANIFEST_FAULTS;

export const BACKUP_ERRORS = {
  notZip: 'This file is not a ZIP, so it is not a backup of this app.',
  zipIncomplete:
    'This backup is incomplete or damaged. Copy or download it again.',
  zipForeign: `This ZIP is not a backup of this app: it has no ${MANIFEST_NAME} that lists projects and photos.`,
  zipSeveral: 'This ZIP holds several backups. Zip each one by itself.',
  zipLocked:
    'This ZIP has a password. Unpack it, and zip it again without one.',
  zipEntrySize: 'A file in this ZIP does not unpack to its declared size.',
  backupNewer:
    'This backup was made by a newer version of the app. Update the app to restore it.',
  manifestDamaged: ({fault}: {fault: ManifestFault}): string =>
    `This backup’s ${MANIFEST_NAME} is damaged: ${MANIFEST_FAULTS[fault]}.`,
  manifestValue: ({path}: {path: string}): string =>
    `This backup’s ${MANIFEST_NAME} is damaged: the value at ${path} is missing or not valid.`,
  manifestTooLarge: `A backup’s ${MANIFEST_NAME} has a limit of ${sizeText(MANIFEST_MAX_BYTES)}, and this one is over the limit.`,
  tooManyRecords: `This is over the limit of ${grouped(BACKUP_MAX_PHOTOS)} photos or ${grouped(BACKUP_MAX_PROJECTS)} projects in a backup.`,
  backupPhotos: faultsText,
  zipMethod:
    'This ZIP uses a compression method that the app does not read. Unpack it, and zip it again with the usual one, Deflate.',
  zipUnreadable:
    'This file could not be read from where it is. Copy it onto this device and choose it again.',
  restoreInterrupted:
    'A restore was interrupted, and nothing was changed. Choose the backup again to restore it.',
  journalLost:
    'The journal’s records are missing, but its files are still on this device.',
  zipNotReadBack:
    'The ZIP did not read back as it was written, so it was discarded. Try again.',
  zipNotSaved: ({name}: {name: string}): string =>
    `${name} did not arrive whole in that folder. Try another place.`,
  photoDamaged:
    'This photo’s file is damaged or missing. Merge a backup that has it, or import it again, to mend it.',
  noPhotos: 'There are no photos on this device.',
};
