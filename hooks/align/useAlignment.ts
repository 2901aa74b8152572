import {useLocalSearchParams} from 'expo-router';
import {useState} from 'react';
import {type ComposedGesture, Gesture} from 'react-native-gesture-handler';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {ALIGN_RANGES} from '@/constants/limits';
import {goBack} from '@/hooks/common/navigation';
import {type Action, useAction} from '@/hooks/common/useAction';
import {type LeaveGuard, useLeaveGuard} from '@/hooks/common/useLeaveGuard';
import {type Read, useRead} from '@/hooks/common/useRead';
import {NO_TRANSFORM} from '@/rules/photo/geometry';
import {services} from '@/services/device';
import {changeSeries} from '@/store/journalStore';
import {alignPhoto} from '@/tasks/photo/editPhoto';
import type {Size} from '@/types/geometry';
import type {Photo, Transform} from '@/types/records';
import {clamp} from '@/utils/numbers';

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
  gesture: ComposedGesture;
  save(): void;
  saving: Action;
  guard: LeaveGuard;
};

export function useAlignment(photo: Photo, frame: Size): Alignment {
  const initial = photo.transform ?? NO_TRANSFORM;
  const [transform, setTransform] = useState(initial);
  const saving = useAction();
  const guard = useLeaveGuard(transform !== initial);
  const live = {
    scale: useSharedValue(initial.scale),
    dx: useSharedValue(initial.dx),
    dy: useSharedValue(initial.dy),
    rotation: useSharedValue(initial.rotation),
  };

  const move = (key: keyof Transform, by: number): void => {
    'worklet';
    const {min, max} = ALIGN_RANGES[key];
    live[key].set(clamp(live[key].get() + by, min, max));
  };
  const settle = (): void => {
    'worklet';
    scheduleOnRN(setTransform, {
      scale: live.scale.get(),
      dx: live.dx.get(),
      dy: live.dy.get(),
      rotation: live.rotation.get(),
    });
  };

  return {
    transform,
    live,
    change: changes => setTransform(old => ({...old, ...changes})),
    gesture: Gesture.Simultaneous(
      Gesture.Pan()
        .minDistance(1)
        .averageTouches(true)
        .onChange(({changeX, changeY}) => {
          move('dx', changeX / frame.width);
          move('dy', changeY / frame.height);
        })
        .onEnd(settle),
      Gesture.Pinch()
        .onChange(({scaleChange}) =>
          move('scale', live.scale.get() * (scaleChange - 1)),
        )
        .onEnd(settle),
      Gesture.Rotation()
        .onChange(({rotationChange}) =>
          move('rotation', (rotationChange * 180) / Math.PI),
        )
        .onEnd(settle),
    ),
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
