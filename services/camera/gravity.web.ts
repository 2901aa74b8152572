import {inLayout, upFromAngles} from '@/rules/camera/tilt';
import type {Vector} from '@/types/camera';

// In a browser, expo-sensors hands on these angles as if they were accelerations.
export function watchUp(listener: (up: Vector) => void): () => void {
  const read = ({beta, gamma}: DeviceOrientationEvent): void => {
    if (beta === null || gamma === null) return;
    listener(inLayout(upFromAngles(beta, gamma), -screen.orientation.angle));
  };
  addEventListener('deviceorientation', read);
  return () => removeEventListener('deviceorientation', read);
}
