import {toByteArray} from 'base64-js';
import type {View} from 'react-native';

import {files} from '@/services/files/files';
import type {Size} from '@/types/geometry';
import type {Bytes} from '@/types/services';

const IGNORED = 'data-html2canvas-ignore';

// view-shot finds a font's baseline with an inline image. Tailwind makes images
// blocks, which would push every label down by half a line.
const BASELINE_FIX = 'body > div > img {display: inline}';

/** All of the page but this element and its ancestors. */
function around(element: Element): Element[] {
  const parent = element.parentElement;
  if (!parent || element === document.body) return [];
  const siblings = [...parent.children].filter(each => each !== element);
  return [...siblings, ...around(parent)];
}

export async function captureView(
  view: View,
  {width, height}: Size,
  path: string,
): Promise<void> {
  const {captureRef} = await import('react-native-view-shot');
  // view-shot copies the page first, and would load every picture in it again.
  const others = around(view as unknown as Element);
  others.forEach(each => each.setAttribute(IGNORED, ''));
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = BASELINE_FIX;
  const base64 = await captureRef(view, {
    format: 'png',
    result: 'base64',
    width,
    height,
  }).finally(() => {
    style.remove();
    others.forEach(each => each.removeAttribute(IGNORED));
  });
  // A canvas that is too large for the browser gives this, and no error.
  if (base64 === 'data:,') throw new Error('the image is too large to draw');
  await files.write(path, toByteArray(base64) as Bytes);
}
