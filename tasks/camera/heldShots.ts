import {withCaptureDate} from '@/rules/formats/captureDate';
import type {Shot} from '@/types/camera';
import type {Services} from '@/types/services';

/** Unlike tmp/ and the camera's cache, a launch does not empty it. */
const REVIEW_FOLDER = 'review';

type Facts = Omit<Shot, 'uri'> & {byteSize: number};

const picturePath = (id: string): string => `${REVIEW_FOLDER}/${id}.jpg`;
const factsPath = (id: string): string => `${REVIEW_FOLDER}/${id}.json`;

/** Stores a shot until it is kept or discarded, so that it outlives the app. */
export async function holdShot(
  {files, imaging}: Services,
  shot: Shot,
): Promise<void> {
  const jpeg = await imaging.readCapture(shot);
  const facts = {...shot, uri: undefined, byteSize: jpeg.length};
  // The facts go first: a whole picture is then never without them.
  await files.write(
    factsPath(shot.id),
    new TextEncoder().encode(JSON.stringify(facts)),
  );
  await files.write(picturePath(shot.id), jpeg);
}

export async function releaseShot(
  {files}: Services,
  id: string,
): Promise<void> {
  await files.remove(picturePath(id));
  await files.remove(factsPath(id));
}

/** Null for a shot that was cut short, was kept already, or has lost its project. */
async function heldShot(services: Services, id: string): Promise<Shot | null> {
  const {db, files, digests} = services;
  const path = picturePath(id);
  const size = await files.size(path);
  if (size === 0) return null;
  const {byteSize, ...facts} = JSON.parse(
    new TextDecoder().decode(await files.read(factsPath(id))),
  ) as Facts;
  if (size !== byteSize || !(await db.projects.get(facts.projectId)))
    return null;
  const jpeg = await files.read(path);
  const sha256 = await digests.sha256(jpeg);
  // A record that was rebuilt from its file has only that file's checksum.
  const asKept = await digests.sha256(withCaptureDate(jpeg, facts));
  const kept = (await db.photos.series(facts.projectId)).some(
    photo =>
      photo.sha256 === asKept ||
      (photo.createdAt === facts.shotAt && photo.sourceSha256 === sha256),
  );
  return kept ? null : {...facts, uri: await files.uri(path)};
}

/** The shots that an earlier run left in review. One that cannot be read now is left for the next. */
export async function findHeldShots(services: Services): Promise<Shot[]> {
  const shots: Shot[] = [];
  for (const path of await services.files.list(REVIEW_FOLDER)) {
    const id = /([^/]+)\.json$/.exec(path)?.[1];
    if (!id) continue;
    try {
      const shot = await heldShot(services, id);
      if (shot) shots.push(shot);
      else await releaseShot(services, id);
    } catch (error) {
      services.log.note('held shot', error);
    }
  }
  return shots.sort((a, b) => a.shotAt - b.shotAt);
}
