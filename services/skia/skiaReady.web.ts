import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import {Asset} from 'expo-asset';

/** Must finish before anything imports Skia, which reads CanvasKit as it loads. */
export async function skiaReady(): Promise<void> {
  const {LoadSkiaWeb} =
    await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({locateFile: () => Asset.fromModule(wasm).uri});
}
