import Constants from 'expo-constants';

/** The name, email and website that are filled in under `extra.publisher` in app.json. */
export function publisherLines(): string[] {
  const publisher: Record<string, string> =
    Constants.expoConfig?.extra?.publisher ?? {};
  return Object.values(publisher).filter(Boolean);
}
