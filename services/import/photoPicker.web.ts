import {launchImageLibraryAsync} from 'expo-image-picker';

import {MB} from '@/constants/limits';
import {withProfile} from '@/rules/formats/jpegRewrite';
import {heicProfile} from '@/rules/formats/pictureContainers';
import {bytesOf, readerOf} from '@/services/browser/fileWorkers';
import {
  inHeicWorker,
  inPictureWorker,
  WORKER_COUNT,
} from '@/services/browser/pictureWorkers';
import type {Conversion, OutsideJpeg, PhotoPicker} from '@/types/import';
import type {Bytes} from '@/types/services';
import {createQueue} from '@/utils/async';

/** Up to about 12 megapixels, of which several fit in memory at once. */
const SMALL_HEIC_BYTES = 4 * MB;

const conversions = createQueue();

function outsideJpeg(jpeg: Blob): OutsideJpeg {
  return {
    read: () => bytesOf(jpeg),
    makeCopies: async (copies, bytes) =>
      void (await inPictureWorker({copies}, bytes)),
    release() {},
  };
}

async function heicToJpeg(bytes: Bytes): Promise<Blob> {
  const jpeg = await inHeicWorker(null, bytes);
  // The decoder ignores the profile, which would leave wide-gamut photos dull.
  const profile = heicProfile(bytes);
  return profile
    ? new Blob([withProfile(await outsideJpeg(jpeg).read(), profile)])
    : jpeg;
}

async function convert({
  format,
  bytes,
  orientation,
}: Conversion): Promise<OutsideJpeg> {
  return outsideJpeg(
    format === 'heic'
      ? await heicToJpeg(bytes)
      : (await inPictureWorker({picture: new Blob([bytes]), orientation}))!,
  );
}

export const picker: PhotoPicker = {
  // Enough that the workers never wait for photos to be read or stored.
  lanes: WORKER_COUNT * 3,
  hasFiles: false,
  async pick() {
    let files: File[] = [];
    // The library would load every picked photo at once, and reject them all
    // for one of an unknown type. So the files are taken before it sees them.
    const take = ({target}: Event): void => {
      if (!(target instanceof HTMLInputElement) || !target.files) return;
      files = [...target.files];
      target.value = '';
    };
    document.addEventListener('change', take, true);
    try {
      await launchImageLibraryAsync({allowsMultipleSelection: true});
    } finally {
      document.removeEventListener('change', take, true);
    }
    return files.map(file => ({
      ...outsideJpeg(file),
      name: file.name,
      size: file.size,
      modifiedAt: file.lastModified,
      readStart: length => readerOf(file).read(0, length),
    }));
  },
  toJpeg(picture) {
    const alone =
      picture.format !== 'heic' || picture.bytes.length > SMALL_HEIC_BYTES;
    return alone ? conversions(() => convert(picture)) : convert(picture);
  },
};
