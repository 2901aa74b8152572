// React Native Skia on CanvasKit, which draws real pixels. The library's own web
// version names sRGB everywhere; these parts follow its C++ in cpp/api instead.
import {readFileSync} from 'node:fs';

import {JsiSkApi} from '@shopify/react-native-skia/lib/commonjs/skia/web';
import {JsiSkCanvas} from '@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkCanvas';
import {JsiSkImage} from '@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkImage';
import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

export async function loadLibrary() {
  const kit = (global.CanvasKit = await initCanvasKit({}));
  const Skia = JsiSkApi(kit);

  // JsiSkImageInfo.h: only an info that Skia handed out has a colour space.
  const handedOut = new WeakMap();
  const {getImageInfo} = JsiSkImage.prototype;
  Object.assign(JsiSkImage.prototype, {
    getImageInfo() {
      const info = getImageInfo.call(this);
      handedOut.set(info, this.ref.getColorSpace());
      return info;
    },
    readPixels(x = 0, y = 0, info = getImageInfo.call(this)) {
      return this.ref.readPixels(x, y, {
        width: info.width,
        height: info.height,
        colorType: kit.ColorType.values[info.colorType],
        alphaType: kit.AlphaType.values[info.alphaType],
        // With none to convert to, Skia leaves the values as they are.
        colorSpace: handedOut.get(info) ?? this.ref.getColorSpace(),
      });
    },
  });

  // JsiSkSurfaceFactory.h: a surface has no colour space, so drawing converts
  // nothing. CanvasKit's always has one, so the picture loses its own instead.
  for (const name of ['drawImage', 'drawImageRect', 'drawImageRectOptions']) {
    const draw = JsiSkCanvas.prototype[name];
    JsiSkCanvas.prototype[name] = function (image, ...rest) {
      const values = Skia.Data.fromBytes(image.readPixels());
      const bare = Skia.Image.MakeImage(
        image.getImageInfo(),
        values,
        image.width() * 4,
      );
      draw.call(this, bare, ...rest);
      bare.dispose();
    };
  }

  return {
    ...require('@shopify/react-native-skia/lib/commonjs/skia/types'),
    Skia,
    loadData: async (path, make) =>
      make(Skia.Data.fromBytes(readFileSync(path))),
  };
}
