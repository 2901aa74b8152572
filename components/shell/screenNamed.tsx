import type {ComponentType, ReactElement} from 'react';

export type Screens = typeof import('./screens');

// eslint-disable-next-line @typescript-eslint/no-require-imports -- run on first use, so that Home does not wait
const load = (): Screens => require('./screens');

export function screenNamed<Name extends keyof Screens>(
  name: Name,
): Screens[Name] {
  return function Screen(props: object): ReactElement {
    const Named = load()[name] as ComponentType;
    return <Named {...props} />;
  } as Screens[Name];
}

/** Called once Home is drawn, so that no tap waits either. */
export function preloadScreens(): void {
  setTimeout(load);
}
