import {
  BACKUP_MAX_PHOTOS,
  MANIFEST_MAX_BYTES,
  MANIFEST_NAME,
} from '@/constants/backup';
import {FILE_MAX_BYTES, JPEG_MAX_MEGAPIXELS} from '@/constants/importLimits';
import {grouped, sizeText} from '@/utils/text';

type Named = {photo: string};

const inBackup = ({photo}: Named): string =>
  `A photo in this backup (${photo})`;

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
  tooManyPhotos: `This is over the limit of ${grouped(BACKUP_MAX_PHOTOS)} photos in a backup.`,
  backupPhotoMissing: (facts: Named): string =>
    `${inBackup(facts)} is missing.`,
  backupPhotoDamaged: (facts: Named): string =>
    `${inBackup(facts)} is damaged.`,
  backupPhotoSize: (facts: Named): string =>
    `${inBackup(facts)} is damaged: it does not unpack to its declared size.`,
  backupPhotoTooLarge: (facts: Named): string =>
    `${inBackup(facts)} is over the limit of ${sizeText(FILE_MAX_BYTES)} or ${JPEG_MAX_MEGAPIXELS} megapixels.`,
  zipNotReadBack:
    'The ZIP did not read back as it was written, so it was discarded. Try again.',
  zipNotSaved: ({name}: {name: string}): string =>
    `${name} did not arrive whole in that folder. Try another place.`,
  photoDamaged:
    'This photo’s file is damaged. Merge a backup that has it, or import it again, to mend it.',
  noPhotos: 'There are no photos on this device.',
};
