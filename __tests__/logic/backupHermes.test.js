import {readFileSync} from 'node:fs';

// What a phone has: Expo's streams, and none of these.
for (const name of [
  'Blob',
  'CompressionStream',
  'DecompressionStream',
  'MessageChannel',
  'ReadableStream',
  'Response',
  'TransformStream',
  'WritableStream',
  'crypto',
]) {
  delete globalThis[name];
}
// Metro runs it as a script, which is when it installs its globals.
new Function(readFileSync('node_modules/expo/virtual/streams.js', 'utf8'))();

const support = require('./backupSupport');

test.each(support.LIBRARIES)(
  '%s writes, reads and inflates without the globals that Hermes lacks',
  async (_, library) => {
    const device = await support.deviceOn(library);
    await support.addSeries(device, 'Fern');
    const before = await support.journalOf(device);
    const stored = await support.zipOf(device);
    for (const zip of [stored, await support.withManifest(stored, () => {})]) {
      const target = await support.deviceOn(library);
      await support.restoreZip(target, zip);
      expect(await support.journalOf(target)).toEqual(before);
    }
  },
);
