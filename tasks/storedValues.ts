import {DEFAULT_SETTINGS, DEFAULT_TIMELAPSE} from '@/constants/defaults';
import {timelapseKey} from '@/rules/paths';
import type {Settings, TimelapseSettings} from '@/types/records';
import type {Services} from '@/types/services';

type Needs = Pick<Services, 'keyValues'>;

const SETTINGS_KEY = 'settings';

/** Fields that a later release adds take their defaults. */
export async function readValue<T>(
  {keyValues}: Needs,
  key: string,
  defaults: T,
): Promise<T> {
  return {...defaults, ...JSON.parse((await keyValues.getItem(key)) ?? '{}')};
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
