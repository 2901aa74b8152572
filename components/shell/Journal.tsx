import {Stack} from 'expo-router';
import {type ReactElement, useEffect} from 'react';

import {useHeldReviews} from '@/hooks/camera/useHeldReviews';
import {usePalette} from '@/hooks/common/usePalette';
import {useReminderSync} from '@/hooks/reminders/useReminderSync';

import {preloadScreens} from './screenNamed';

/** The app's screens, once the journal is open. */
export default function Journal(): ReactElement {
  useReminderSync();
  useHeldReviews();
  useEffect(preloadScreens, []);

  const contentStyle = {backgroundColor: usePalette().ground};
  // From iOS 26 a swipe anywhere goes back, which would steal the divider, sliders and pager.
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        fullScreenGestureEnabled: false,
        contentStyle,
      }}
    />
  );
}
