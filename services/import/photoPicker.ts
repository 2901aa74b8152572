import {getDocumentAsync} from 'expo-document-picker';
import {File} from 'expo-file-system';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {Platform} from 'react-native';

import {ORIGINAL_QUALITY} from '@/constants/limits';
import {maybeTransparent} from '@/rules/formats/pictureContainers';
import {savePicture} from '@/services/photo/imaging';
import type {Conversion, PhotoPicker, PickedFile} from '@/types/import';
import {createQueue} from '@/utils/async';

import {inCache, outsideJpeg, pickedFile} from './cachedPictures';
import {pickFromGallery} from './galleryPick';

const conversions = createQueue();

async function flattened(picture: Conversion): Promise<File> {
  const {flattenToJpeg} = await import('./flattenToJpeg');
  return inCache(flattenToJpeg(picture), 'jpg');
}

/** Skia takes PNG and WebP, and the system's decoder everything else. */
async function convert(picture: Conversion): Promise<File> {
  const {format, bytes} = picture;
  if (format === 'png' || format === 'webp') return flattened(picture);
  // Not under the picker's name for it: Android calls them all .jpeg.
  const source = inCache(bytes, format);
  // Saved straight as a JPEG, what is transparent would turn black on Android.
  const byWayOfPng = maybeTransparent(bytes);
  const {uri} = await savePicture(
    ImageManipulator.manipulate(source.uri),
    ORIGINAL_QUALITY,
    byWayOfPng ? SaveFormat.PNG : SaveFormat.JPEG,
  ).finally(() => source.delete());
  const saved = new File(uri);
  if (!byWayOfPng) return saved;
  const png = await saved.bytes().finally(() => saved.delete());
  return flattened({format: 'png', bytes: png, orientation: 1});
}

/** Unlike the gallery, the file picker gives true names and dates. */
async function pickFromFiles(): Promise<PickedFile[]> {
  const {assets} = await getDocumentAsync({
    type: 'image/*',
    multiple: true,
    copyToCacheDirectory: false,
  });
  return (assets ?? []).map(({uri, name, size, lastModified}) =>
    pickedFile(new File(uri), {
      name,
      size,
      modifiedAt: lastModified,
      // iOS always hands over a copy. Android's address is the user's own file.
      own: Platform.OS === 'ios',
    }),
  );
}

export const picker: PhotoPicker = {
  lanes: 2,
  hasFiles: true,
  pick: (source, onWait) =>
    source === 'files' ? pickFromFiles() : pickFromGallery(onWait),
  toJpeg: picture =>
    conversions(async () => outsideJpeg(await convert(picture))),
};
