import type {Photo} from '@/types/records';

import {defineTable} from './table';

export const photoTable = defineTable<Photo>('photos', {
  id: 'plain',
  projectId: 'plain',
  fileUri: 'plain',
  width: 'plain',
  height: 'plain',
  takenAt: 'plain',
  utcOffsetMin: 'plain',
  dateSource: 'plain',
  lens: 'plain',
  transform: 'json',
  quarterTurns: 'plain',
  pose: 'json',
  byteSize: 'plain',
  sha256: 'plain',
  crc32: 'plain',
  sourceSha256: 'plain',
  createdAt: 'plain',
});
