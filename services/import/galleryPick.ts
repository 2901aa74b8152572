import {Directory, File, Paths} from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import {UnreadableFile} from '@/rules/import/importFiles';
import {nameOf} from '@/rules/photo/paths';
import type {PickedFile} from '@/types/import';
import {isDiskFull, JournalError} from '@/utils/errors';

import {pickedFile} from './cachedPictures';

const LOOK_EVERY_MS = 600;
const COPY_NAME = /^[\da-f-]{36}\./i;

/** The picker's copies. iOS may put them in the cache itself. */
function pickerCopies(): File[] {
  return [Paths.cache, new Directory(Paths.cache, 'ImagePicker')]
    .flatMap(folder => (folder.exists ? folder.list() : []))
    .filter(
      (entry): entry is File =>
        entry instanceof File && COPY_NAME.test(entry.name),
    );
}

/** Stands in the review for the photo at which the gallery gave up. */
function stumblingBlock(position: number, cause: unknown): PickedFile {
  const refuse = (): Promise<never> =>
    Promise.reject(new UnreadableFile('pickStopped', {cause}));
  return {
    name: `Photo ${position} of those you picked`,
    size: 0,
    modifiedAt: null,
    read: refuse,
    readStart: refuse,
    makeCopies: refuse,
    release() {},
  };
}

/**
 * Both pickers copy the photos in turn, and reject the whole pick at the first
 * that fails. The copies made until then are good, though their names are lost.
 */
function rescued(copies: File[], error: unknown): PickedFile[] {
  const whole = isDiskFull(error) ? [] : copies.filter(file => file.size > 0);
  for (const file of copies) if (!whole.includes(file)) file.delete();
  if (isDiskFull(error)) throw error;
  if (whole.length === 0) throw new JournalError('pickFailed', {cause: error});
  return [
    ...whole
      .sort((a, b) => (a.modificationTime ?? 0) - (b.modificationTime ?? 0))
      .map(file =>
        pickedFile(file, {name: 'Photo from the gallery', modifiedAt: null}),
      ),
    stumblingBlock(whole.length + 1, error),
  ];
}

/** The picker answers only once it has copied or downloaded every photo. */
export async function pickFromGallery(
  onWait: (fetched: number) => void,
): Promise<PickedFile[]> {
  const earlier = new Set(pickerCopies().map(file => file.name));
  const fetched = (): File[] =>
    pickerCopies().filter(file => !earlier.has(file.name));
  const watch = setInterval(() => onWait(fetched().length), LOOK_EVERY_MS);
  try {
    const {assets} = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 0,
      orderedSelection: true,
      // With these two the picker hands over the file's own bytes, tags and all.
      quality: 1,
      preferredAssetRepresentationMode:
        UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map(({uri, fileName}) =>
      pickedFile(new File(uri), {
        name: fileName ?? nameOf(uri),
        modifiedAt: null,
      }),
    );
  } catch (error) {
    return rescued(fetched(), error);
  } finally {
    clearInterval(watch);
  }
}
