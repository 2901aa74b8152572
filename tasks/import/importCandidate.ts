import {COPY_EDGE_PX} from '@/constants/limits';
import {jpegHeader} from '@/rules/formats/jpegFacts';
import {withoutExif} from '@/rules/formats/pictureContainers';
import {DATE_SOURCES} from '@/rules/import/importDates';
import {
  checkByteSize,
  checkPicture,
  UnreadableFile,
} from '@/rules/import/importFiles';
import {shrinkTo} from '@/rules/photo/geometry';
import {
  COPY_KINDS,
  type CopyKind,
  copyPath,
  tempPath,
} from '@/rules/photo/paths';
import {storePhoto} from '@/tasks/photo/storePhoto';
import type {
  Candidate,
  PickedFile,
  PictureFormat,
  PictureTags,
  Prepared,
} from '@/types/import';
import type {Photo} from '@/types/records';
import type {Bytes, Services} from '@/types/services';
import {isDiskFull, type PlainCode} from '@/utils/errors';

import {readPictureTags} from './pictureTags';

type Opened = {bytes: Bytes; format: PictureFormat; tags: PictureTags};

export function waitingCopy(id: string, kind: CopyKind): string {
  return tempPath('import', `${id}-${kind}.jpg`);
}

function blameFile(code: PlainCode): (error: unknown) => never {
  return error => {
    throw isDiskFull(error) ? error : new UnreadableFile(code, {cause: error});
  };
}

const notOpened = blameFile('fileNotOpened');
const notDecoded = blameFile('fileNotDecoded');

export async function openPicked(file: PickedFile): Promise<Opened> {
  checkByteSize(file.size);
  const bytes = await file.read().catch(notOpened);
  const format = checkPicture(bytes);
  return {bytes, format, tags: await readPictureTags(bytes)};
}

/** Making the copies first proves that the photo can be shown. */
export async function preparePicked(
  {picker}: Services,
  {id, file}: Pick<Candidate, 'id' | 'file'>,
  {bytes, format, tags}: Opened,
): Promise<{prepared: Prepared; bytes: Bytes}> {
  const jpeg =
    format === 'jpeg'
      ? file
      : await picker
          .toJpeg(
            // A HEIC's own boxes turn it, and its EXIF only repeats them.
            format === 'heic'
              ? {format, bytes, orientation: 1}
              : {
                  format,
                  bytes: withoutExif(bytes, format),
                  orientation: tags.orientation,
                },
          )
          .catch(notDecoded);
  try {
    const final = format === 'jpeg' ? bytes : await jpeg.read();
    const {width, height} = jpegHeader(final)!;
    await jpeg.makeCopies(
      COPY_KINDS.map(kind => ({
        path: waitingCopy(id, kind),
        ...shrinkTo({width, height}, COPY_EDGE_PX[kind]),
      })),
    );
    return {prepared: {jpeg, width, height}, bytes: final};
  } catch (error) {
    jpeg.release();
    return notDecoded(error);
  }
}

/** `bytes` saves reading the JPEG again. */
export async function addCandidate(
  services: Services,
  projectId: string,
  candidate: Candidate,
  bytes?: Bytes,
): Promise<Photo> {
  const {id, file, date, prepared} = candidate;
  if (!prepared) {
    const late = await preparePicked(
      services,
      candidate,
      await openPicked(file),
    );
    const ready = {...candidate, prepared: late.prepared};
    return addCandidate(services, projectId, ready);
  }
  const photo = await storePhoto(
    services,
    {
      projectId,
      width: prepared.width,
      height: prepared.height,
      takenAt: date.takenAt,
      utcOffsetMin: date.utcOffsetMin,
      dateSource: DATE_SOURCES[date.origin],
      lens: 'import',
      // Unconverted and still in hand, these are the bytes that were hashed.
      sha256: bytes && prepared.jpeg === file ? candidate.sha256 : undefined,
      sourceSha256: candidate.sha256,
      createdAt: candidate.createdAt,
    },
    bytes ?? (await prepared.jpeg.read().catch(notOpened)),
  );
  // The photo is safe by now, and a copy that fails to move is made on need.
  await Promise.all(
    COPY_KINDS.map(kind =>
      services.files
        .move(waitingCopy(id, kind), copyPath(photo.fileUri, kind))
        .catch(services.log.catcher('import copy')),
    ),
  );
  releaseCandidate(candidate);
  return photo;
}

function releaseCandidate({file, prepared}: Candidate): void {
  file.release();
  prepared?.jpeg.release();
}

/** Never rejects: the next launch empties the temporary folder anyway. */
export async function discardCandidates(
  {files, log}: Services,
  candidates: Candidate[],
): Promise<void> {
  for (const candidate of candidates) {
    releaseCandidate(candidate);
    await Promise.all(
      COPY_KINDS.map(kind =>
        files
          .remove(waitingCopy(candidate.id, kind))
          .catch(log.catcher('import clean-up')),
      ),
    );
  }
}
