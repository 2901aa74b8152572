import {File, Paths} from 'expo-file-system';

import {readerOf} from '@/services/files/phoneFiles';
import {copyPicture} from '@/services/photo/imaging';
import type {OutsideJpeg, PickedFile} from '@/types/import';

let cached = 0;

/** `own` says that the file is a copy made for us, and not the user's. */
export function outsideJpeg(
  file: File,
  own = file.uri.startsWith(Paths.cache.uri),
): OutsideJpeg {
  return {
    read: () => file.bytes(),
    makeCopies: copies => copyPicture(file.uri, copies),
    release() {
      if (own && file.exists) file.delete();
    },
  };
}

export function pickedFile(
  file: File,
  facts: Pick<PickedFile, 'name' | 'modifiedAt'> & {
    size?: number;
    own?: boolean;
  },
): PickedFile {
  const {name, modifiedAt, size, own} = facts;
  return {
    ...outsideJpeg(file, own),
    name,
    modifiedAt,
    size: size ?? (file.exists ? file.size : 0),
    async readStart(length) {
      const reader = readerOf(file);
      return reader.read(0, length).finally(reader.close);
    },
  };
}

export function inCache(bytes: Uint8Array, extension: string): File {
  // Image loaders cache by address, so a name must never come round again.
  const file = new File(
    Paths.cache,
    `import-${Date.now()}-${++cached}.${extension}`,
  );
  file.write(bytes);
  return file;
}
