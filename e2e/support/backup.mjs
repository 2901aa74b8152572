import {listFiles} from './seed.mjs';
import {download, press} from './test.mjs';

export async function pick(page, name, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, name),
  ]);
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : {name: 'backup.zip', mimeType: 'application/zip', buffer: file},
  );
}

export const hashes = async (page, under) =>
  (await listFiles(page, under)).map(file => file.sha256).sort();
export const status = (page, text) =>
  page.getByRole('status').filter({hasText: text});

export async function backUp(page) {
  await press(page, 'Settings', 'Back up');
  return download(page, 'Save');
}
