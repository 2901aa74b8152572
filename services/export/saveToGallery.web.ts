import {downloadFile} from '@/services/browser/download';

export async function saveToGallery(path: string): Promise<'downloaded'> {
  await downloadFile(path);
  return 'downloaded';
}
