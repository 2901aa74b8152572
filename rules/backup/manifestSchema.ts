// Import this lazily: it brings zod with it. An optional field that cannot be
// read falls back by itself, and never holds up a photo.
import * as z from 'zod';

import {MANIFEST_VERSION, RECORD_ID} from '@/constants/backup';
import {DEFAULT_CAMERA} from '@/constants/camera';
import {DEFAULT_DRAFT} from '@/constants/defaults';
import {
  ALIGN_RANGES,
  NOTE_MAX_CHARS,
  SECONDS_PER_PHOTO,
} from '@/constants/limits';
import {DEFAULT_TIMELAPSE} from '@/constants/video';
import {PHOTOS_FOLDER} from '@/rules/photo/paths';
import {draftProblems} from '@/rules/project/projects';
import {clamp} from '@/utils/numbers';

import {writableInstant} from './manifest';

const id = z.string().regex(RECORD_ID);
/** Scripts also write a space for the T, and an offset without its colon. */
const instant = z
  .string()
  .overwrite(text =>
    text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .pipe(z.iso.datetime({offset: true}))
  .transform(text => writableInstant(Date.parse(text)));
const sha256 = z.hash('sha256').toLowerCase();
const lens = z.enum(['front', 'back']);
const within = ({min, max}: {min: number; max: number}) =>
  z.number().transform(value => clamp(value, min, max));
const orNull = <T extends z.ZodType>(type: T) => type.nullable().catch(null);
const optional = <T extends z.ZodType>(type: T) =>
  type.optional().catch(undefined);

/** An object in which each field takes its default by itself. */
function withDefaults<T extends object>(
  defaults: T,
  fields: {[Key in keyof T]: z.ZodType<T[Key]>},
): z.ZodType<T> {
  const shape = Object.entries<z.ZodType>(fields).map(([key, type]) => [
    key,
    type.catch(defaults[key as keyof T]),
  ]);
  return z.object(Object.fromEntries(shape)) as z.ZodType<T>;
}

const pathInZip = z
  .string()
  .transform(path => path.replaceAll('\\', '/').replace(/^\.\//, ''))
  .refine(
    path =>
      path.startsWith(`${PHOTOS_FOLDER}/`) && !path.split('/').includes('..'),
  );

const camera = withDefaults(DEFAULT_CAMERA, {
  lens,
  ghost: z.enum(['first', 'latest', 'chosen']),
  ghostPhotoId: id.nullable(),
  opacity: within({min: 0, max: 100}),
  guide: z.enum(['none', 'outline', 'grid', 'cross']),
  timerSeconds: z.literal([0, 3, 10]),
  flipGhost: z.record(lens, z.boolean()),
  light: z.record(lens, z.boolean()),
});

const timelapse = withDefaults(DEFAULT_TIMELAPSE, {
  secondsPerPhoto: within(SECONDS_PER_PHOTO),
  transition: z.enum(['cut', 'crossfade']),
  aspect: z.enum(['portrait', 'square', 'wide']).nullable(),
  labels: z.boolean(),
  fit: z.enum(['fill', 'fit']),
  bgColor: z.string().regex(/^#[\da-f]{6}$/i),
});

export const comparison = z.object({
  id,
  projectId: id,
  photoAId: orNull(id),
  photoBId: orNull(id),
  mode: z.enum(['slider', 'sideBySide', 'fade']),
  labelStyle: z.enum(['days', 'weeks']),
  createdAt: instant,
});

export const project = z
  .object({
    id,
    name: z.string(),
    note: z
      .string()
      .transform(note =>
        [...note.slice(0, 2 * NOTE_MAX_CHARS)]
          .slice(0, NOTE_MAX_CHARS)
          .join(''),
      )
      .catch(''),
    coverPhotoId: orNull(id),
    status: z.enum(['active', 'memory']),
    pinned: z.boolean(),
    frequency: z.enum(['none', 'daily', 'everyNDays', 'weekly', 'monthly']),
    frequencyDays: orNull(z.int()),
    reminderOn: z.boolean(),
    reminderTime: z
      .string()
      .refine(
        reminderTime =>
          !draftProblems({...DEFAULT_DRAFT, reminderTime}).reminderTime,
      )
      .catch(DEFAULT_DRAFT.reminderTime),
    camera: camera.catch(DEFAULT_CAMERA),
    timelapse: optional(timelapse),
    createdAt: instant,
    updatedAt: instant,
  })
  .superRefine((draft, context) => {
    for (const [field, problem] of Object.entries(draftProblems(draft))) {
      if (problem) context.addIssue({code: 'custom', path: [field]});
    }
  });

export const photo = z.object({
  id,
  projectId: id,
  fileUri: pathInZip,
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: instant,
  utcOffsetMin: optional(z.int()),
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
  pose: orNull(
    z.object({
      pitch: orNull(z.number()),
      roll: orNull(z.number()),
      zoom: z.number().positive(),
    }),
  ),
  byteSize: optional(z.int()),
  sha256: optional(sha256),
  crc32: optional(z.uint32()),
  sourceSha256: optional(sha256),
  createdAt: instant,
});

const list = z.custom<unknown[]>(Array.isArray);

/** Records are read one at a time, so that the first bad one ends the work. */
export const outline = z.object({
  version: z.literal(MANIFEST_VERSION),
  exportedAt: instant,
  projects: list,
  photos: list,
  comparisons: list.catch([]),
  settings: optional(z.looseObject({})),
});
