import type {CanvasKit as Kit} from 'canvaskit-wasm';
import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import {Asset} from 'expo-asset';

import {JournalError} from '@/utils/errors';

declare global {
  var CanvasKit: Kit;
}

let loading: Promise<void> | undefined;

async function load(): Promise<void> {
  const {default: start} = await import('canvaskit-wasm/bin/full/canvaskit');
  globalThis.CanvasKit = await start({
    locateFile: () => Asset.fromModule(wasm).uri,
  });
}

/**
 * Must finish before anything imports Skia, which reads CanvasKit as it loads.
 * Skia's own LoadSkiaWeb remembers a failure for good, so Retry could not work.
 */
export function skiaReady(): Promise<void> {
  return (loading ??= load().catch(cause => {
    loading = undefined;
    throw new JournalError('drawingNotLoaded', {cause});
  }));
}
