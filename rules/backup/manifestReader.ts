// Import this lazily: it brings zod with it.
import * as z from 'zod';

import {BACKUP_MAX_PHOTOS, MANIFEST_VERSION} from '@/constants/backup';
import {DEFAULT_CAMERA} from '@/constants/camera';
import {DEFAULT_DRAFT} from '@/constants/defaults';
import {ALIGN_RANGES, SECONDS_PER_PHOTO} from '@/constants/limits';
import {PHOTOS_FOLDER} from '@/rules/photo/paths';
import {draftProblems} from '@/rules/project/projects';
import type {BackupContents, ListedPhoto} from '@/types/backup';
import type {Clock} from '@/types/services';
import type {ManifestFault} from '@/utils/errorWording/backup';
import {JournalError} from '@/utils/errors';
import {clamp} from '@/utils/numbers';

import {withoutLooseEnds} from './manifest';

/** Ids become file names, so they hold no dot and no slash. */
const id = z.string().regex(/^[\w-]{1,64}$/);
/** Scripts also write a space for the T, and an offset without its colon. */
const instant = z
  .string()
  .overwrite(text =>
    text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .pipe(z.iso.datetime({offset: true}))
  .transform(Date.parse);
const sha256 = z.hash('sha256').toLowerCase();
const lens = z.enum(['front', 'back']);
const within = ({min, max}: {min: number; max: number}) =>
  z.number().transform(value => clamp(value, min, max));
const orNull = <T extends z.ZodType>(type: T) => type.nullable().default(null);
const optional = <T extends z.ZodType>(type: T) =>
  type.nullish().transform(value => value ?? undefined);

const pathInZip = z
  .string()
  .transform(path => path.replaceAll('\\', '/').replace(/^\.\//, ''))
  .refine(
    path =>
      path.startsWith(`${PHOTOS_FOLDER}/`) && !path.split('/').includes('..'),
  );

// Preferences that cannot be read fall back, and never hold up the photos.
const camera = z
  .object({
    lens,
    ghost: z.enum(['first', 'latest', 'chosen']),
    ghostPhotoId: id.nullable().catch(null),
    opacity: within({min: 0, max: 100}),
    guide: z.enum(['none', 'outline', 'grid', 'cross']),
    timerSeconds: z.literal([0, 3, 10]),
    flipGhost: z.record(lens, z.boolean()),
    light: z.record(lens, z.boolean()).catch(DEFAULT_CAMERA.light),
  })
  .catch(DEFAULT_CAMERA);

const timelapse = z
  .object({
    secondsPerPhoto: within(SECONDS_PER_PHOTO),
    transition: z.enum(['cut', 'crossfade']),
    aspect: z.enum(['portrait', 'square', 'wide']).nullable(),
    labels: z.boolean(),
    fit: z.enum(['fill', 'fit']),
    bgColor: z.string().regex(/^#[\da-f]{6}$/i),
  })
  .optional()
  .catch(undefined);

const comparison = z.object({
  id,
  projectId: id,
  photoAId: id.nullable(),
  photoBId: id.nullable(),
  mode: z.enum(['slider', 'sideBySide', 'fade']),
  labelStyle: z.enum(['days', 'weeks']),
  createdAt: instant,
});

const project = z
  .object({
    id,
    name: z.string(),
    note: z
      .string()
      .nullish()
      .transform(note => note ?? ''),
    coverPhotoId: orNull(z.string()),
    status: z.enum(['active', 'memory']),
    pinned: z.boolean(),
    frequency: z.enum(['none', 'daily', 'everyNDays', 'weekly', 'monthly']),
    frequencyDays: orNull(z.int()),
    reminderOn: z.boolean(),
    reminderTime: z
      .string()
      .nullish()
      .transform(time => time ?? DEFAULT_DRAFT.reminderTime),
    camera,
    timelapse,
    createdAt: instant,
    updatedAt: instant,
  })
  .superRefine((draft, context) => {
    for (const [field, problem] of Object.entries(draftProblems(draft))) {
      if (problem) context.addIssue({code: 'custom', path: [field]});
    }
  });

const photo = z.object({
  id,
  projectId: id,
  fileUri: pathInZip,
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: instant,
  utcOffsetMin: optional(z.int().min(-1440).max(1440)),
  dateSource: z.enum(['camera', 'exif', 'file', 'manual']),
  lens: z.enum(['front', 'back', 'import']),
  transform: orNull(
    z.object({
      scale: within(ALIGN_RANGES.scale),
      dx: within(ALIGN_RANGES.dx),
      dy: within(ALIGN_RANGES.dy),
      rotation: within(ALIGN_RANGES.rotation),
    }),
  ),
  quarterTurns: z.int().min(0).max(3).catch(0),
  pose: z
    .object({
      pitch: z.number().nullable(),
      roll: z.number().nullable(),
      zoom: z.number().positive(),
    })
    .nullable()
    .catch(null),
  byteSize: optional(z.int()),
  sha256: optional(sha256),
  crc32: optional(z.uint32()),
  sourceSha256: optional(sha256),
  createdAt: instant,
});

const manifest = z.object({
  version: z.literal(MANIFEST_VERSION),
  exportedAt: instant,
  projects: z.array(project),
  photos: z.array(photo),
  comparisons: z.array(comparison.nullable().catch(null)).catch([]),
});

function refuse(fault: ManifestFault): never {
  throw new JournalError('manifestDamaged', {fault});
}

function decode(bytes: Uint8Array): Record<string, unknown> {
  try {
    return Object(
      JSON.parse(new TextDecoder('utf-8', {fatal: true}).decode(bytes)),
    );
  } catch {
    return refuse('notJson');
  }
}

function uniqueIds(records: {id: string}[], fault: ManifestFault): Set<string> {
  const ids = new Set(records.map(record => record.id));
  return ids.size === records.length ? ids : refuse(fault);
}

export function readManifest(
  bytes: Uint8Array,
  offsetAt: Clock['offsetAt'],
): BackupContents<ListedPhoto> {
  const json = decode(bytes);
  if (!('exportedAt' in json || 'projects' in json)) {
    throw new JournalError('zipForeign');
  }
  if (Number(json.version) > MANIFEST_VERSION) {
    throw new JournalError('backupNewer');
  }
  if (Array.isArray(json.photos) && json.photos.length > BACKUP_MAX_PHOTOS) {
    throw new JournalError('tooManyPhotos');
  }
  const {data, error} = manifest.safeParse(json, {jitless: true});
  if (!data) {
    const {path, code} = error.issues[0]!;
    if (code === 'custom' && path.at(-1) === 'fileUri') refuse('pathOutside');
    throw new JournalError('manifestValue', {path: z.core.toDotPath(path)});
  }
  const projectIds = uniqueIds(data.projects, 'projectIds');
  uniqueIds(data.photos, 'photoIds');
  if (data.photos.some(({projectId}) => !projectIds.has(projectId))) {
    refuse('noProject');
  }
  return withoutLooseEnds({
    exportedAt: data.exportedAt,
    projects: data.projects,
    photos: data.photos.map(listed => ({
      ...listed,
      utcOffsetMin: listed.utcOffsetMin ?? offsetAt(listed.takenAt),
    })),
    comparisons: data.comparisons.filter(each => each !== null),
  });
}
