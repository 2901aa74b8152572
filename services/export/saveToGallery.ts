import {journalFile} from '@/services/files/phoneFiles';

/** Asks only to add to the gallery, never to read it. */
export async function saveToGallery(
  path: string,
): Promise<'saved' | 'downloaded' | 'denied'> {
  const {Asset, requestPermissionsAsync} = await import('expo-media-library');
  const {granted} = await requestPermissionsAsync(true, []);
  if (!granted) return 'denied';
  await Asset.create(journalFile(path).uri);
  return 'saved';
}
