import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';
import {impactAsync, ImpactFeedbackStyle} from 'expo-haptics';

import beepSound from '@/assets/sounds/beep.wav';
import {log} from '@/services/shell/log';

// A device without sound or a motor must still take the photo.
const ignore = log.catcher('camera cue');

export function shutterCue(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(ignore);
}

export function levelCue(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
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
