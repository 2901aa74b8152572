import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';
import {impactAsync, ImpactFeedbackStyle} from 'expo-haptics';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

import beepSound from '@/assets/sounds/beep.wav';

// A device without sound, a motor or a wake lock must still take the photo.
const ignore = (): void => {};

export function shutterCue(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(ignore);
}

let player: AudioPlayer | undefined;

export function timerCue(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
  if (!player) {
    // Someone across the room has only the beeps to go by.
    setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'mixWithOthers',
    }).catch(ignore);
    player = createAudioPlayer(beepSound);
  }
  player
    .seekTo(0)
    .then(() => player?.play())
    .catch(ignore);
}

/** Keeps the screen on until the returned function is called. */
export function stayAwake(tag: string): () => void {
  const active = activateKeepAwakeAsync(tag);
  active.catch(ignore);
  return () => void active.then(() => deactivateKeepAwake(tag)).catch(ignore);
}
