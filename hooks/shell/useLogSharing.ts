import Constants from 'expo-constants';
import {useEffect} from 'react';
import {Platform} from 'react-native';

import {APP_NAME} from '@/constants/wording';
import {useJob} from '@/hooks/common/useJob';
import {tempPath} from '@/rules/photo/paths';
import {services} from '@/services/device';
import {shareFile} from '@/services/export/sharing';

type LogSharing = {busy: boolean; error: string | null; share(): void};

async function shareLog(): Promise<void> {
  const {files, log, newId} = services;
  const heading = `${APP_NAME} ${Constants.expoConfig?.version} on ${Platform.OS} ${Platform.Version}`;
  const text = `${heading}\n${(await log.text()) || 'Nothing has failed.'}\n`;
  const path = tempPath(newId(), 'journal-log.txt');
  await files.write(path, new TextEncoder().encode(text));
  await shareFile(path, 'text/plain');
}

/** The log leaves the device only this way. `crash` is added to it first. */
export function useLogSharing(crash?: Error): LogSharing {
  const {busy, error, run} = useJob<void>({name: 'share log'});
  useEffect(() => crash && services.log.note('screen', crash), [crash]);
  return {busy, error, share: () => void run(shareLog)};
}
