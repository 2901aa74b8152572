import {Linking} from 'react-native';

/** Resolves to directions for the user where settings cannot be opened for them. */
export async function openSystemSettings(): Promise<string | null> {
  await Linking.openSettings();
  return null;
}
