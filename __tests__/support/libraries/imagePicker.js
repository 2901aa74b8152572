import {randomUUID} from 'node:crypto';

import {Directory, File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';

/**
 * What launchImageLibraryAsync does with [bytes, name] pairs: it copies each into
 * the cache in turn, and rejects at the first whose bytes are an Error. Bytes may
 * be a promise, as for a download. Android names a photo by its id.
 */
export const galleryOf = photos => async () => {
  const ios = Platform.OS === 'ios';
  const folder = new Directory(Paths.cache, 'ImagePicker');
  folder.create({idempotent: true});
  const assets = [];
  for (const [index, [source, name]] of photos.entries()) {
    const bytes = await source;
    const file = new File(folder, `${randomUUID()}.${ios ? 'jpg' : 'jpeg'}`);
    if (!ios) file.create();
    if (bytes instanceof Error) throw bytes;
    file.write(bytes);
    assets.push({
      uri: file.uri,
      assetId: ios ? `${index}/L0/001` : null,
      type: 'image',
      fileName: ios ? name : `${1_000_000_034 + index}.jpg`,
      fileSize: bytes.length,
      exif: null,
    });
  }
  return {canceled: false, assets};
};

export const pickerCache = () =>
  new Directory(Paths.cache, 'ImagePicker').list();
