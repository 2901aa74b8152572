import {MB} from '@/constants/limits';

export function grouped(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 photo", "1,100 photos". */
export function counted(count: number, noun: string): string {
  return `${grouped(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Counts an emoji as one, where `length` would count two. */
export function charCount(text: string): number {
  return [...text].length;
}

export function sizeText(bytes: number): string {
  const megabytes = Math.max(bytes / MB, 0.1);
  return megabytes >= 1000
    ? `${(megabytes / 1000).toFixed(1)} GB`
    : `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB`;
}

const UNSAFE_IN_NAMES =
  /[\p{Cc}\u200e\u200f\u202a-\u202e\u2066-\u2069\s"#%*./:<>?[\\\]^`{|}]+/gu;

/** A file name that any platform accepts, whatever the project is called. */
export function safeFileName(
  projectName: string,
  detail: string,
  extension: string,
): string {
  const words = projectName.replace(UNSAFE_IN_NAMES, ' ').trim();
  // Forty characters of four bytes each still fit the usual 255-byte limit.
  const stem = [...words].slice(0, 40).join('').trim() || 'Project';
  return `${stem} ${detail}.${extension}`.replaceAll(' ', '-');
}
