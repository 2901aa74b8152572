import {createRef, type RefObject, useRef, useState} from 'react';
import type {View} from 'react-native';

import {imageLayout} from '@/rules/compare/compareImage';
import {comparisonFileName, SIDES} from '@/rules/compare/comparison';
import {tempPath} from '@/rules/photo/paths';
import {captureView} from '@/services/compare/viewCapture';
import {services} from '@/services/device';
import {requireSpace} from '@/tasks/shell/storage';
import type {ImageContent, Side} from '@/types/compare';
import {createQueue} from '@/utils/async';
import {JournalError} from '@/utils/errors';

/** What `ImageCanvas` draws out of sight while a file is being made. */
export type ImageCapture = {
  id: string;
  content: ImageContent;
  view: RefObject<View | null>;
  onDrawn(side: Side): void;
  onFault(): void;
};

const DRAW_TIMEOUT_MS = 30_000;
const PNG_BYTES_PER_PIXEL = 3;

/** Gives the capture in hand, and a function that makes an image's file and returns its path. */
export function useImageCapture(): [
  ImageCapture | null,
  (content: ImageContent) => Promise<string>,
] {
  const [capture, setCapture] = useState<ImageCapture | null>(null);
  const [inTurn] = useState(createQueue);
  const made = useRef<{key: string; path: string}>(null);

  const draw = (id: string, content: ImageContent): Promise<View> => {
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<View>((resolve, reject) => {
      const view = createRef<View>();
      const drawn = new Set<Side>();
      const onFault = (): void => reject(new JournalError('photoNotDrawn'));
      const onDrawn = (side: Side): void => {
        if (drawn.add(side).size === SIDES.length) resolve(view.current!);
      };
      timer = setTimeout(onFault, DRAW_TIMEOUT_MS);
      setCapture({id, content, view, onDrawn, onFault});
    }).finally(() => clearTimeout(timer));
  };

  const make = async (content: ImageContent): Promise<string> => {
    const key = JSON.stringify(content);
    if (made.current?.key === key) return made.current.path;
    const {photos, first, projectName, style} = content;
    const {width, height} = imageLayout(photos, style);
    await requireSpace(services, width * height * PNG_BYTES_PER_PIXEL);
    const id = services.newId();
    const path = tempPath(id, comparisonFileName(projectName, photos, first));
    try {
      await captureView(await draw(id, content), {width, height}, path);
    } finally {
      setCapture(null);
    }
    made.current = {key, path};
    return path;
  };

  return [capture, content => inTurn(() => make(content))];
}
