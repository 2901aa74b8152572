import {readValue, writeValue} from '@/tasks/settings/storedValues';
import type {ImageStyle} from '@/types/compare';
import type {Services} from '@/types/services';

const KEY = 'comparisonImage';

/** A project's name can be private, so it is left off until asked for. */
export const DEFAULT_IMAGE_STYLE: ImageStyle = {
  shape: 'original',
  dark: false,
  dates: true,
  name: false,
};

export function readImageStyle(services: Services): Promise<ImageStyle> {
  return readValue(services, KEY, DEFAULT_IMAGE_STYLE);
}

export function keepImageStyle(
  services: Services,
  style: ImageStyle,
): Promise<void> {
  return writeValue(services, KEY, style);
}
