import {launchImageLibraryAsync} from 'expo-image-picker';

import {withProfile} from '@/rules/formats/jpegRewrite';
import {heicProfile} from '@/rules/formats/pictureContainers';
import {inPictureWorker, WORKER_COUNT} from '@/services/browser/pictureWorkers';
import {readerOf} from '@/services/browser/privateFiles';
import type {OutsideJpeg, PhotoPicker} from '@/types/import';
import type {Bytes} from '@/types/services';
import {createQueue} from '@/utils/async';

const conversions = createQueue();

function outsideJpeg(jpeg: Blob): OutsideJpeg {
  return {
    read: async () => new Uint8Array(await jpeg.arrayBuffer()),
    makeCopies: async copies => void (await inPictureWorker({jpeg, copies})),
    release() {},
  };
}

async function heicToJpeg(bytes: Bytes): Promise<Blob> {
  const {heicTo} = await import('heic-to');
  const picture = await heicTo({blob: new Blob([bytes]), type: 'bitmap'});
  const jpeg = (await inPictureWorker({picture, orientation: 1}))!;
  // The decoder ignores the profile, which would leave wide-gamut photos dull.
  const profile = heicProfile(bytes);
  return profile
    ? new Blob([withProfile(await outsideJpeg(jpeg).read(), profile)])
    : jpeg;
}

export const picker: PhotoPicker = {
  // Two more than the workers, which then never wait for a photo to be stored.
  lanes: WORKER_COUNT + 2,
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
  toJpeg: ({format, bytes, orientation}) =>
    conversions(async () =>
      outsideJpeg(
        format === 'heic'
          ? await heicToJpeg(bytes)
          : (await inPictureWorker({picture: new Blob([bytes]), orientation}))!,
      ),
    ),
};
