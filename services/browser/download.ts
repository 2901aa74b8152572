import {nameOf} from '@/rules/photo/paths';

import {fileAt} from './privateFiles';

/** Browser only. The address lives as long as the tab, like the file under tmp/. */
export async function downloadFile(path: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await fileAt(path));
  link.download = nameOf(path);
  link.click();
}
