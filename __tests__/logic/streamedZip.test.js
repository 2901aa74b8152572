import {streamedZip} from '@/services/backup/streamedZip';

test('a photo reaches the file without being copied', async () => {
  const photo = new Uint8Array(3e6);
  const written = [];
  const zip = streamedZip.build(async bytes => void written.push(bytes.buffer));
  await zip.add('photo.jpg', photo, 0);
  await zip.finish();
  expect(written.includes(photo.buffer)).toBe(true);
});
