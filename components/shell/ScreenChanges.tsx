import {usePathname} from 'expo-router';
import {useLayoutEffect} from 'react';

import {shieldLastTap} from '@/components/common/secondTaps';

/** Any control of the next screen may come to lie under the finger. Apart, so that nothing else is drawn again. */
export default function ScreenChanges(): null {
  const pathname = usePathname();
  useLayoutEffect(shieldLastTap, [pathname]);
  return null;
}
