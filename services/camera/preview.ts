import type {Lens} from '@/types/camera';

/** A phone's camera starts with its view, and cannot be started ahead of it. */
export const warmCamera: (lens: Lens, show: () => void) => void = (_, show) =>
  show();
