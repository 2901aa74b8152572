import {useLocalSearchParams} from 'expo-router';
import {useEffect, useState} from 'react';
import type {PanGesture} from 'react-native-gesture-handler';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {goBack} from '@/hooks/common/navigation';
import {type Action, useAction} from '@/hooks/common/useAction';
import {type LeaveGuard, useLeaveGuard} from '@/hooks/common/useLeaveGuard';
import {type Read, useRead} from '@/hooks/common/useRead';
import {useFingers} from '@/hooks/compare/useFingers';
import {followFingers} from '@/rules/align/lineUp';
import {NO_TRANSFORM} from '@/rules/photo/geometry';
import {services} from '@/services/device';
import {changeSeries} from '@/store/journalStore';
import {alignPhoto} from '@/tasks/photo/editPhoto';
import type {Rect} from '@/types/geometry';
import type {Photo, Transform} from '@/types/records';

export type AlignSubject = {photo: Photo; neighbour?: Photo};

/** The route's photo and the one before it, or after it for the first. Null when gone. */
export function useAlignSubject(): Read<AlignSubject | null> {
  const {photoId} = useLocalSearchParams<{photoId: string}>();
  return useRead(['once', 'align', photoId], async () => {
    const {photos} = services.db;
    const photo = await photos.get(photoId);
    if (!photo) return null;
    const place = await photos.position(photo);
    const [neighbour] = await photos.page(
      photo.projectId,
      place ? place - 1 : 1,
      1,
    );
    return {photo, neighbour};
  });
}

export type Alignment = {
  transform: Transform;
  /** Follows the fingers; `transform` catches up when they lift. */
  live: Record<keyof Transform, SharedValue<number>>;
  change(changes: Partial<Transform>): void;
  save(): void;
  saving: Action;
  guard: LeaveGuard;
};

export function useAlignment(photo: Photo): Alignment {
  const initial = photo.transform ?? NO_TRANSFORM;
  const [transform, setTransform] = useState(initial);
  const saving = useAction();
  const guard = useLeaveGuard(transform !== initial);
  const scale = useSharedValue(initial.scale);
  const dx = useSharedValue(initial.dx);
  const dy = useSharedValue(initial.dy);
  const rotation = useSharedValue(initial.rotation);
  useEffect(() => {
    scale.set(transform.scale);
    dx.set(transform.dx);
    dy.set(transform.dy);
    rotation.set(transform.rotation);
  }, [transform, scale, dx, dy, rotation]);

  return {
    transform,
    live: {scale, dx, dy, rotation},
    change: changes => setTransform(old => ({...old, ...changes})),
    save: () =>
      saving.run(async () => {
        await changeSeries([photo.projectId], s =>
          alignPhoto(s, photo.id, transform),
        );
        guard.release();
        goBack(`/project/${photo.projectId}/photo/${photo.id}`);
      }),
    saving,
    guard,
  };
}

/** Drag, pinch and turn. `rest` is where the photo lies in the frame with no transform. */
export function useAlignGesture(
  {live, change}: Alignment,
  rest: Rect,
): PanGesture {
  const touched = useSharedValue(false);
  const read = (): Transform => {
    'worklet';
    return {
      scale: live.scale.get(),
      dx: live.dx.get(),
      dy: live.dy.get(),
      rotation: live.rotation.get(),
    };
  };
  return useFingers(step => {
    'worklet';
    const {scale, dx, dy, rotation} = followFingers(read(), step, rest);
    live.scale.set(scale);
    live.dx.set(dx);
    live.dy.set(dy);
    live.rotation.set(rotation);
    touched.set(true);
  }).onFinalize(() => {
    'worklet';
    if (touched.get()) scheduleOnRN(change, read());
    touched.set(false);
  });
}
