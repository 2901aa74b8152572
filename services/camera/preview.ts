import type {Lens} from '@/types/camera';

/** A phone's camera starts with its view, and cannot be started ahead of it. */
export const warmCamera: (lens: Lens) => void = () => {};
