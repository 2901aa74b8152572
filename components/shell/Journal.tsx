import {Stack, usePathname} from 'expo-router';
import {type ReactElement, useLayoutEffect} from 'react';

import {shieldLastTap} from '@/components/common/secondTaps';
import {useHeldReviews} from '@/hooks/camera/useHeldReviews';
import {usePalette} from '@/hooks/common/usePalette';
import {useReminderSync} from '@/hooks/reminders/useReminderSync';

/** The app's screens, once the journal is open. */
export default function Journal(): ReactElement {
  useReminderSync();
  useHeldReviews();
  // Any control of the next screen may come to lie under the finger.
  const pathname = usePathname();
  useLayoutEffect(shieldLastTap, [pathname]);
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
