/** Exercises a Files service and returns what it saw, in Jest or in a page. */
export async function observeFiles(files) {
  await files.prepare();
  await files.write('a/b/one.bin', Uint8Array.of(1, 2, 3, 4));
  await files.write('a/b/one.bin', Uint8Array.of(5, 6, 7));
  const writer = await files.openWriter('a/수염 two.bin');
  await writer.write(Uint8Array.of(0, 0, 3));
  await writer.write(Uint8Array.of(1, 2), 0);
  await writer.write(Uint8Array.of(4));
  await writer.close();
  await files.move('a/b/one.bin', 'a/c/moved.bin');
  const reader = await files.openReader('a/수염 two.bin');
  const seen = {
    listed: (await files.list('a')).sort(),
    moved: [...(await files.read('a/c/moved.bin'))],
    streamed: [reader.size, ...(await reader.read(1, 99))],
    absent: [await files.size('a/b/one.bin'), await files.list('nowhere')],
  };
  await reader.close();
  await files.remove('nowhere/at/all');
  await files.remove('a/c/moved.bin');
  seen.afterFile = await files.list('a');
  await files.remove('a');
  seen.afterFolder = await files.list('a');
  return seen;
}

export const EXPECTED_OF_FILES = {
  listed: ['a/c/moved.bin', 'a/수염 two.bin'],
  moved: [5, 6, 7],
  streamed: [4, 2, 3, 4],
  absent: [0, []],
  afterFile: ['a/수염 two.bin'],
  afterFolder: [],
};
