import {JournalError} from './errors';

const DETAIL_MAX_CHARS = 240;
const CAUSES = 3;

// A library's message can hold the user's words only as a quotation or in a file's name.
const QUOTED = /["“‘«`][^]*["”’»`]|(?<!\w)'[^]*'/g;
const FILE_NAME =
  /\S*[/\\]\S*|\S+\.(jpe?g|png|hei[cf]|webp|avif|dng|mp4|webm|zip)\S*/gi;

/** One line on a failure and its causes, with no quotation, path or file name. */
export function failureText(error: unknown, depth = 0): string {
  const text =
    error instanceof JournalError
      ? error.code
      : String(error)
          .replace(QUOTED, '…')
          .replace(FILE_NAME, '…')
          .replace(/\s+/g, ' ')
          .slice(0, DETAIL_MAX_CHARS);
  const cause = error instanceof Error && depth < CAUSES && error.cause;
  return cause ? `${text} < ${failureText(cause, depth + 1)}` : text;
}
