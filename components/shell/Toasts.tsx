import {usePathname} from 'expo-router';
import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import {dismissToast, useToastStore} from '@/store/toastStore';

/** Above the footer, so that a toast never covers a screen's main action. */
const LIFT_PT = 88;

export default function Toasts(): ReactElement {
  const pathname = usePathname();
  const toasts = useToastStore(state => state.toasts).filter(
    ({onlyAt = pathname}) => onlyAt === pathname,
  );
  const newest = toasts.at(-1);

  // iOS has no live regions.
  useEffect(() => {
    if (newest && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(newest.text);
  }, [newest]);

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center gap-2"
      style={{bottom: useSafeAreaInsets().bottom + LIFT_PT}}
    >
      {toasts.map(({id, text, role, action}) => (
        <View
          key={id}
          pointerEvents={action ? 'auto' : 'none'}
          className="min-h-11 max-w-full flex-row items-center gap-3 rounded-[22px] bg-pill px-5"
        >
          <Txt
            role={role}
            aria-live="polite"
            kind="label"
            tone="on-pill"
            className="shrink py-3"
          >
            {text}
          </Txt>
          {action && (
            <Tap
              aria-label={action.label}
              className="items-center justify-center"
              onPress={() => {
                dismissToast(id);
                action.run();
              }}
            >
              <Txt kind="action" tone="on-pill" className="underline">
                {action.label}
              </Txt>
            </Tap>
          )}
        </View>
      ))}
    </View>
  );
}
