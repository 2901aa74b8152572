import {useFonts} from 'expo-font';
import {hideAsync, preventAutoHideAsync} from 'expo-splash-screen';
import {useCallback, useEffect, useState} from 'react';
import {Platform} from 'react-native';

import {FONTS} from '@/constants/fonts';
import {services} from '@/services/device';
import {keepOutOfCloud} from '@/services/files/cloudExclusion';
import {onBackground, onForeground} from '@/services/shell/appState';
import {logCrashes} from '@/services/shell/crashes';
import {startJournal, useJournalStore} from '@/store/journalStore';
import {loadPreferences} from '@/store/preferencesStore';
import {
  acceptEntitlement,
  loadPremium,
  syncPremium,
} from '@/store/premiumStore';
import {announceError} from '@/store/toastStore';
import {followToday} from '@/store/todayStore';
import {copyWaiting} from '@/store/upkeep';
import {describeError} from '@/utils/errors';

void preventAutoHideAsync();

type Startup = {
  status: 'opening' | 'ready' | 'failed';
  error: string | null;
  retry(): Promise<void>;
};

export function useStartup(): Startup {
  const [fontsReady, fontError] = useFonts(FONTS);
  const journalStatus = useJournalStore(state => state.status);
  const journalError = useJournalStore(state => state.failure?.text);
  const [values, setValues] = useState<{error: string | null} | null>(null);

  const retry = useCallback(async () => {
    await startJournal();
    keepOutOfCloud().catch(announceError);
    // After the journal, which may still owe these values a write.
    await loadPreferences()
      .then(loadPremium)
      .then(
        () => setValues({error: null}),
        error => {
          services.log.note('stored values', error);
          setValues({error: describeError(error)});
        },
      );
  }, []);

  useEffect(() => {
    const askStore = (): void => void syncPremium().catch(announceError);
    const stops = [
      services.billing.onPurchase(
        entitlement => void acceptEntitlement(entitlement).catch(announceError),
      ),
      onForeground(askStore),
      onBackground(copyWaiting),
      followToday(),
      logCrashes(),
    ];
    void retry().then(askStore);
    return () => stops.forEach(stop => stop());
  }, [retry]);

  // A browser swaps the font in by itself; a phone would keep the fallback.
  const drawable = fontsReady || fontError !== null || Platform.OS === 'web';
  const opening = !drawable || !values;
  useEffect(() => {
    if (!opening) void hideAsync();
  }, [opening]);

  const error = journalError ?? values?.error ?? null;
  if (opening) return {status: 'opening', error, retry};
  return {status: error ? 'failed' : journalStatus, error, retry};
}
