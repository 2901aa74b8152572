import {skiaReady} from './skiaReady';

export async function loadSkiaTools(): Promise<typeof import('./skiaTools')> {
  await skiaReady();
  return import('./skiaTools');
}
