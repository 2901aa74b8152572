import * as screens from './screens';

export type Screens = typeof screens;

/** A phone's bundle holds every screen. */
export function screenNamed<Name extends keyof Screens>(
  name: Name,
): Screens[Name] {
  return screens[name];
}

export function preloadScreens(): void {}
