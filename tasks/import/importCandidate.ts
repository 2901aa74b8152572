import {COPY_EDGE_PX} from '@/constants/limits';
import {withCaptureDate} from '@/rules/formats/captureDate';
import {jpegHeader} from '@/rules/formats/jpegFacts';
import {DATE_SOURCES} from '@/rules/import/importDates';
import {shrinkTo} from '@/rules/photo/geometry';
import {
  COPY_KINDS,
  type CopyKind,
  copyPath,
  tempPath,
} from '@/rules/photo/paths';
import {storePhoto} from '@/tasks/photo/storePhoto';
import type {Candidate, Prepared} from '@/types/import';
import type {Photo} from '@/types/records';
import type {Bytes, Services} from '@/types/services';

import {asJpeg, blameFile, type Opened, openPicked} from './pickedPicture';

export function waitingCopy(id: string, kind: CopyKind): string {
  return tempPath('import', `${id}-${kind}.jpg`);
}

/** Making the copies first proves that the photo can be shown. */
export async function preparePicked(
  services: Services,
  {id, file}: Pick<Candidate, 'id' | 'file'>,
  opened: Opened,
): Promise<{prepared: Prepared; bytes: Bytes}> {
  const jpeg = await asJpeg(services, file, opened);
  const converted = jpeg !== file;
  try {
    const bytes = converted ? await jpeg.read() : opened.bytes;
    const {width, height} = jpegHeader(bytes)!;
    await jpeg.makeCopies(
      COPY_KINDS.map(kind => ({
        path: waitingCopy(id, kind),
        ...shrinkTo({width, height}, COPY_EDGE_PX[kind]),
      })),
      bytes,
    );
    return {prepared: {jpeg, converted, width, height}, bytes};
  } catch (error) {
    if (converted) jpeg.release();
    return blameFile('fileNotDecoded')(error);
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
    return addCandidate(services, projectId, {
      ...candidate,
      prepared: late.prepared,
    });
  }
  const jpeg =
    bytes ?? (await prepared.jpeg.read().catch(blameFile('fileNotOpened')));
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
      sha256: bytes && !prepared.converted ? candidate.sha256 : undefined,
      sourceSha256: candidate.sha256,
      createdAt: candidate.createdAt,
    },
    prepared.converted ? withCaptureDate(jpeg, date) : jpeg,
  );
  // The photo is safe by now, and a copy that fails to move is made on need.
  await Promise.all(
    COPY_KINDS.map(kind =>
      services.files
        .move(waitingCopy(id, kind), copyPath(photo.fileUri, kind))
        .catch(services.log.catcher('import copy')),
    ),
  );
  file.release();
  prepared.jpeg.release();
  return photo;
}

/** Drops what was made from a file. Never rejects: the next launch empties tmp/ anyway. */
export async function discardPrepared(
  {files, log}: Services,
  {id, prepared}: Candidate,
): Promise<void> {
  if (!prepared) return;
  if (prepared.converted) prepared.jpeg.release();
  await Promise.all(
    COPY_KINDS.map(kind =>
      files.remove(waitingCopy(id, kind)).catch(log.catcher('import clean-up')),
    ),
  );
}

export async function discardCandidates(
  services: Services,
  candidates: Candidate[],
): Promise<void> {
  for (const candidate of candidates) {
    candidate.file.release();
    await discardPrepared(services, candidate);
  }
}
