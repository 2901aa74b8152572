import {File, Paths} from 'expo-file-system';
import {ImageManipulator} from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import {ORIGINAL_QUALITY} from '@/constants/limits';
import {nameOf} from '@/rules/photo/paths';
import {copyPicture, saveJpeg} from '@/services/photo/imaging';
import type {Conversion, OutsideJpeg, PhotoPicker} from '@/types/import';
import {createQueue} from '@/utils/async';
import {isDiskFull, JournalError} from '@/utils/errors';

const conversions = createQueue();
let cached = 0;

function outsideJpeg(file: File): OutsideJpeg {
  return {
    read: () => file.bytes(),
    makeCopies: copies => copyPicture(file.uri, copies),
    release() {
      // Whatever is outside the app's cache is the user's own file.
      if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
    },
  };
}

function inCache(bytes: Uint8Array, extension: string): File {
  // Image loaders cache by address, so a name must never come round again.
  const file = new File(
    Paths.cache,
    `import-${Date.now()}-${++cached}.${extension}`,
  );
  file.write(bytes);
  return file;
}

async function convert(picture: Conversion): Promise<File> {
  if (picture.format !== 'heic') {
    const {flattenToJpeg} = await import('./flattenToJpeg');
    return inCache(flattenToJpeg(picture), 'jpg');
  }
  // Under its true extension: Android's picker calls it .jpeg.
  const heic = inCache(picture.bytes, 'heic');
  try {
    const context = ImageManipulator.manipulate(heic.uri);
    return new File((await saveJpeg(context, ORIGINAL_QUALITY)).uri);
  } finally {
    heic.delete();
  }
}

export const picker: PhotoPicker = {
  lanes: 2,
  async pick() {
    const {assets} = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 0,
      orderedSelection: true,
      // With these two the picker hands over the file's own bytes, tags and all.
      quality: 1,
      preferredAssetRepresentationMode:
        UIImagePickerPreferredAssetRepresentationMode.Current,
    }).catch(error => {
      if (isDiskFull(error)) throw error;
      throw new JournalError('pickFailed', {cause: error});
    });
    return (assets ?? []).map(({uri, fileName}) => {
      const file = new File(uri);
      return {
        ...outsideJpeg(file),
        name: fileName ?? nameOf(uri),
        size: file.exists ? file.size : 0,
        modifiedAt: null,
      };
    });
  },
  toJpeg: picture =>
    conversions(async () => outsideJpeg(await convert(picture))),
};
