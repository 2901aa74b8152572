import type {ComponentType, ReactElement} from 'react';

import {useRead} from '@/hooks/common/useRead';
import {JournalError} from '@/utils/errors';

import Unreadable from './Unreadable';
import type {Screens} from './screenNamed';

let screens: Screens | undefined;

// One script for all of them: what two scripts share would move to the
// bundler's common one, which Home has to load.
async function load(): Promise<true> {
  screens = await import('./screens').catch(cause => {
    throw new JournalError('screenNotLoaded', {cause});
  });
  return true;
}

/** Waits for the screens' script. Suspense would hold a linked screen back for 300 ms. */
export function screenNamed(name: keyof Screens): ComponentType {
  return function Screen(props): ReactElement | null {
    const read = useRead(screens ? null : ['once', 'screens'], load);
    const Named = screens?.[name] as ComponentType | undefined;
    if (Named) return <Named {...props} />;
    return read.error ? <Unreadable title="Not loaded" read={read} /> : null;
  };
}

/** A failure is left for the screen that is asked for to meet. */
export function preloadScreens(): void {
  load().catch(() => {});
}
