import {create} from 'zustand';

import type {Photo} from '@/types/records';

/** The photo that its project's grid should bring into view next. */
export const usePhotoInView = create<{photo: Photo | null}>(() => ({
  photo: null,
}));

export function pointAt(photo: Photo | null): void {
  usePhotoInView.setState({photo});
}
