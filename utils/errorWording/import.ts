import {FILE_MAX_BYTES} from '@/constants/importLimits';
import {sizeText} from '@/utils/text';

export const IMPORT_ERRORS = {
  pickFailed:
    'The gallery could not hand over one of those photos, so none was added. It may be damaged or still in the cloud. Pick again without it, or pick from Files.',
  pickStopped:
    'The gallery could not hand it over, nor any that you picked after it. It may be damaged or still in the cloud. Pick the rest with Add more.',
  fileEmpty: 'It is empty.',
  fileCutOff: 'It is cut off or damaged.',
  fileNotPhoto: 'It is not a photo that this device can read.',
  fileTooLarge: `It is over the limit of ${sizeText(FILE_MAX_BYTES)}.`,
  fileTooManyPixels: ({megapixels}: {megapixels: number}): string =>
    `It is over the limit of ${megapixels} megapixels.`,
  fileNotOpened: 'It could not be opened.',
  fileNotDecoded: 'Its picture could not be decoded.',
};
