import {DEFAULT_SETTINGS} from '@/constants/defaults';
import {DEFAULT_TIMELAPSE} from '@/constants/video';
import {timelapseKey} from '@/rules/photo/paths';
import type {Settings} from '@/types/records';
import type {Services} from '@/types/services';
import type {TimelapseSettings} from '@/types/video';

type Needs = Pick<Services, 'keyValues' | 'log'>;

const SETTINGS_KEY = 'settings';

/** `intact` is false when something is stored that is not a JSON object. */
async function readStored<T extends object>(
  {keyValues, log}: Needs,
  key: string,
  defaults: T,
): Promise<{value: T; intact: boolean}> {
  const text = await keyValues.getItem(key);
  try {
    const stored = Object.entries(JSON.parse(text ?? '{}')).filter(
      ([field, value]) => {
        const fallback = defaults[field as keyof T];
        return fallback === null || typeof value === typeof fallback;
      },
    );
    return {value: {...defaults, ...Object.fromEntries(stored)}, intact: true};
  } catch (error) {
    log.note('stored value', error);
    return {value: defaults, intact: false};
  }
}

/** A field that is absent or of the wrong type takes its default, as does a value that is cut short. */
export async function readValue<T extends object>(
  services: Needs,
  key: string,
  defaults: T,
): Promise<T> {
  return (await readStored(services, key, defaults)).value;
}

/** For the lock, which must not read damage as "off". */
export function readSettingsChecked(
  services: Needs,
): Promise<{value: Settings; intact: boolean}> {
  return readStored(services, SETTINGS_KEY, DEFAULT_SETTINGS);
}

export function writeValue(
  {keyValues}: Needs,
  key: string,
  value: object,
): Promise<void> {
  return keyValues.setItem(key, JSON.stringify(value));
}

export function readSettings(services: Needs): Promise<Settings> {
  return readValue(services, SETTINGS_KEY, DEFAULT_SETTINGS);
}

export async function changeSettings(
  services: Needs,
  changes: Partial<Settings>,
): Promise<Settings> {
  const settings = {...(await readSettings(services)), ...changes};
  await writeValue(services, SETTINGS_KEY, settings);
  return settings;
}

export function readTimelapseSettings(
  services: Needs,
  projectId: string,
): Promise<TimelapseSettings> {
  return readValue(services, timelapseKey(projectId), DEFAULT_TIMELAPSE);
}
