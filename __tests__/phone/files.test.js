import {File} from 'expo-file-system';

import {files} from '@/services/files/files';
import {isDiskFull} from '@/utils/errors';

import {EXPECTED_OF_FILES, observeFiles} from '../support/filesContract';
import {memoryFiles} from '../support/memoryFiles';

test.each([
  ['phone', files],
  ['in-memory', memoryFiles(new Map())],
])('the %s files meet the contract', async (_, service) => {
  expect(await observeFiles(service)).toEqual(EXPECTED_OF_FILES);
});

test('a write that Android cuts short without an error reads as a full disk', async () => {
  const {write} = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
    write.call(this, bytes.subarray(1));
  });
  expect(
    await files.write('short.jpg', new Uint8Array(9)).catch(isDiskFull),
  ).toBe(true);
});
