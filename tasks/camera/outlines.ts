import {outlineOf, tempPath} from '@/rules/photo/paths';
import {ensureCopy} from '@/tasks/photo/copies';
import type {Size} from '@/types/geometry';
import type {Photo} from '@/types/records';
import type {Bytes, Services} from '@/types/services';

type Drawing = {drawOutline(jpeg: Uint8Array, shape: Size): Promise<Bytes>};

/** The path of a photo's outline. It is drawn once, since the ghost is mostly the same photo every day. */
export async function ensureOutline(
  services: Services,
  photo: Photo,
  loadDrawing: () => Promise<Drawing>,
): Promise<string> {
  const {files} = services;
  const path = outlineOf(photo);
  if (await files.size(path)) return path;

  const [jpeg, {drawOutline}] = await Promise.all([
    ensureCopy(services, photo, 'screen').then(files.read),
    loadDrawing(),
  ]);
  const drawn = tempPath(services.newId(), 'outline.png');
  await files.write(drawn, await drawOutline(jpeg, photo));
  // The photo may have been deleted meanwhile, or another camera been quicker.
  if (!(await files.size(photo.fileUri)) || (await files.size(path)))
    return drawn;
  await files.move(drawn, path);
  return path;
}
