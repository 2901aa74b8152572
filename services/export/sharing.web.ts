import {nameOf} from '@/rules/photo/paths';
import {downloadFile} from '@/services/browser/download';
import {fileAt} from '@/services/browser/privateFiles';

/** Downloads the file where the browser has no share sheet, or refuses the type. */
export async function shareFile(path: string, type: string): Promise<void> {
  const data = {files: [new File([await fileAt(path)], nameOf(path), {type})]};
  if (!navigator.canShare?.(data)) return downloadFile(path);
  await navigator
    .share(data)
    .catch((error: Error) =>
      error.name === 'AbortError' ? undefined : downloadFile(path),
    );
}
