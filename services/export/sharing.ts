import {shareAsync} from 'expo-sharing';

import {journalFile} from '@/services/files/phoneFiles';

const UTIS: Record<string, string> = {
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
  'text/plain': 'public.plain-text',
  'video/mp4': 'public.mpeg-4',
  'application/zip': 'public.zip-archive',
};

/**
 * Resolves alike on send and on cancel, and the receiver may still be reading:
 * leave the file under tmp/ for the next launch to remove.
 */
export function shareFile(path: string, mimeType: string): Promise<void> {
  return shareAsync(journalFile(path).uri, {mimeType, UTI: UTIS[mimeType]});
}
