export {downloadFile as saveToDownloads} from '@/services/browser/download';

/** A browser's Save is a download already. */
export const offersDownloads = (): boolean => false;
