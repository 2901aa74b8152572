import {DEFAULT_CAMERA} from '@/constants/camera';
import {changeCamera} from '@/tasks/camera/settings';

import {
  addJpeg,
  deviceOn,
  journalOf,
  LIBRARIES,
  restoreZip,
  withManifest,
  zipOf,
} from './backupSupport';

const [[, library]] = LIBRARIES;
const pose = {pitch: 12.5, roll: -0.75, zoom: 2};
const older = {lens: 'front', opacity: 65, guide: 'grid', timerSeconds: 10};
const light = {front: true, back: false};

async function restored(change) {
  const device = await deviceOn(library);
  const id = await device.addProject();
  const photo = await addJpeg(device, id, {pose});
  await changeCamera(device.services, id, older);
  await changeCamera(device.services, id, {light, ghostPhotoId: photo.id});
  const other = await deviceOn(library);
  await restoreZip(other, await withManifest(await zipOf(device), change));
  const {projects, photos} = await journalOf(other);
  return {camera: projects[0].camera, photo: photos[0]};
}

test('the pose, the light and the chosen ghost come back from a backup', async () => {
  const {camera, photo} = await restored(() => {});
  expect(photo.pose).toEqual(pose);
  expect(camera).toMatchObject({...older, light, ghostPhotoId: photo.id});
});

test('a backup without them keeps its other camera settings', async () => {
  const {camera, photo} = await restored(({projects, photos}) => {
    delete projects[0].camera.light;
    delete projects[0].camera.ghostPhotoId;
    delete photos[0].pose;
  });
  expect(photo.pose).toBeNull();
  expect(camera).toEqual({...DEFAULT_CAMERA, ...older});
});
