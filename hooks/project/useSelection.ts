import {useFocusEffect} from 'expo-router';
import {useCallback, useState} from 'react';
import {BackHandler, Platform} from 'react-native';
import {createStore, type StoreApi, useStore} from 'zustand';

import {monthOfPhoto} from '@/rules/photo/months';
import type {GridSection} from '@/rules/project/gridLayout';
import {services} from '@/services/device';
import {announceError} from '@/store/toastStore';
import type {Photo} from '@/types/records';

type Chosen = Map<string, Photo>;

/** Cells subscribe one by one, so a tap draws one cell and not the grid. */
export type PhotoSelection = {
  /** `photos` is null outside Select. */
  state: StoreApi<{photos: Chosen | null}>;
  begin(): void;
  end(): void;
  toggle(photo: Photo): void;
  toggleSection(section: GridSection): void;
};

export function holdsSection(
  photos: Chosen,
  {from, to, count}: GridSection,
): boolean {
  if (photos.size < count) return false;
  const months = Array.from(photos.values(), monthOfPhoto);
  return months.filter(month => month >= from && month <= to).length === count;
}

function createSelection(projectId: string): PhotoSelection {
  const state = createStore<{photos: Chosen | null}>(() => ({photos: null}));
  const flip = (some: Photo[]): void => {
    const photos = new Map(state.getState().photos);
    const held = some.every(({id}) => photos.has(id));
    for (const photo of some) {
      if (held) photos.delete(photo.id);
      else photos.set(photo.id, photo);
    }
    state.setState({photos});
  };
  return {
    state,
    begin: () => state.setState({photos: new Map()}),
    end: () => state.setState({photos: null}),
    toggle: photo => flip([photo]),
    toggleSection: ({start, count}) =>
      void services.db.photos
        .page(projectId, start, count)
        .then(some => state.getState().photos && flip(some), announceError),
  };
}

export function useSelection(
  projectId: string,
): [PhotoSelection, selecting: boolean] {
  const [selection] = useState(() => createSelection(projectId));
  const selecting = useStore(selection.state, ({photos}) => photos !== null);

  // Android's Back leaves Select before it leaves the project.
  useFocusEffect(
    useCallback(() => {
      if (!selecting || Platform.OS !== 'android') return;
      return BackHandler.addEventListener('hardwareBackPress', () => {
        selection.end();
        return true;
      }).remove;
    }, [selecting, selection]),
  );

  return [selection, selecting];
}
