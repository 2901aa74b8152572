// Import this lazily: it brings zod with it.
import * as z from 'zod';

import {
  BACKUP_MAX_PHOTOS,
  BACKUP_MAX_PROJECTS,
  MANIFEST_VERSION,
} from '@/constants/backup';
import {withFullYear} from '@/rules/photo/shortYears';
import type {BackupContents, ListedPhoto} from '@/types/backup';
import type {Clock} from '@/types/services';
import type {ManifestFault} from '@/utils/errorWording/backup';
import {JournalError} from '@/utils/errors';

import {requireWithinLimits, withoutLooseEnds} from './manifest';
import {comparison, outline, photo, project} from './manifestSchema';
import {switchesIn} from './switches';

const [QUOTE, COMMA, BRACKET, BACKSLASH, BRACE] = [
  0x22, 0x2c, 0x5b, 0x5c, 0x7b,
];
/** Both are well above what a manifest at the limits holds. */
const MAX_CONTAINERS = 6 * BACKUP_MAX_PHOTOS;
const MAX_VALUES = 50 * BACKUP_MAX_PHOTOS;

function refuse(fault: ManifestFault): never {
  throw new JournalError('manifestDamaged', {fault});
}

/** Parsed, 64 MB of empty objects would take gigabytes, so they are counted first. */
function requireFewValues(bytes: Uint8Array): void {
  let [containers, values, inText] = [0, 0, false];
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) inText = !inText;
    else if (inText) at += Number(byte === BACKSLASH);
    else if (
      byte === COMMA
        ? ++values > MAX_VALUES
        : (byte === BRACE || byte === BRACKET) && ++containers > MAX_CONTAINERS
    ) {
      throw new JournalError('tooManyRecords');
    }
  }
}

function decode(bytes: Uint8Array): Record<string, unknown> {
  requireFewValues(bytes);
  try {
    return Object(
      JSON.parse(new TextDecoder('utf-8', {fatal: true}).decode(bytes)),
    );
  } catch {
    return refuse('notJson');
  }
}

function parsed<T>(type: z.ZodType<T>, value: unknown, at: PropertyKey[]): T {
  const {data, error} = type.safeParse(value, {jitless: true});
  if (!error) return data;
  const {path, code} = error.issues[0]!;
  if (code === 'custom' && path.at(-1) === 'fileUri') refuse('pathOutside');
  throw new JournalError('manifestValue', {
    path: z.core.toDotPath([...at, ...path]),
  });
}

function readable<T>(type: z.ZodType<T>, values: unknown[]): T[] {
  return values.flatMap(
    value => type.safeParse(value, {jitless: true}).data ?? [],
  );
}

function uniqueIds(records: {id: string}[], fault: ManifestFault): Set<string> {
  const ids = new Set(records.map(record => record.id));
  return ids.size === records.length ? ids : refuse(fault);
}

/** A record that cannot be read refuses the manifest, unless `salvaging`, which passes over it. */
export function readManifest(
  bytes: Uint8Array,
  offsetAt: Clock['offsetAt'],
  salvaging = false,
): BackupContents<ListedPhoto> {
  const json = decode(bytes);
  if (!('exportedAt' in json || 'projects' in json)) {
    throw new JournalError('zipForeign');
  }
  if (Number(json.version) > MANIFEST_VERSION) {
    throw new JournalError('backupNewer');
  }
  const data = parsed(outline, json, []);
  requireWithinLimits(data);
  const records = <T>(type: z.ZodType<T>, name: 'projects' | 'photos'): T[] =>
    salvaging
      ? readable(type, data[name])
      : data[name].map((value, index) => parsed(type, value, [name, index]));
  const projects = records(project, 'projects');
  const photos = records(photo, 'photos');
  const projectIds = uniqueIds(projects, 'projectIds');
  uniqueIds(photos, 'photoIds');
  if (!salvaging && photos.some(({projectId}) => !projectIds.has(projectId))) {
    refuse('noProject');
  }
  return withoutLooseEnds({
    exportedAt: data.exportedAt,
    projects,
    photos: photos.map(
      ({takenAt, utcOffsetMin = offsetAt(takenAt), ...rest}) => ({
        ...rest,
        ...withFullYear({takenAt, utcOffsetMin}, data.exportedAt),
      }),
    ),
    comparisons: readable(
      comparison,
      data.comparisons.slice(0, BACKUP_MAX_PROJECTS),
    ),
    settings: data.settings && switchesIn(data.settings),
  });
}
