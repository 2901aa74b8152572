import {usePathname} from 'expo-router';
import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, Platform, View} from 'react-native';

import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import {useToastStore} from '@/store/toastStore';

/** Any larger, and a long toast would push a small phone's controls off the screen. */
const MAX_TEXT_SCALE = 1.5;

/** Drawn by each screen's `ToastSlot`, in that screen's colours. */
export default function Toast(): ReactElement | null {
  const pathname = usePathname();
  const toast = useToastStore(state => state.toasts[0]);

  // iOS has no live regions.
  useEffect(() => {
    if (toast && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);

  if (!toast || (toast.onlyAt ?? pathname) !== pathname) return null;
  return (
    <View
      key={toast.id}
      testID="toast"
      className="mx-4 my-2 min-h-11 flex-row flex-wrap items-center justify-end gap-x-4 rounded-xl bg-toast px-4"
    >
      <Txt
        role={toast.role}
        aria-live="polite"
        kind="label"
        tone="on-toast"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        className="shrink grow py-3"
      >
        {toast.text}
      </Txt>
      {toast.actions?.map(({label, run}) => (
        <Tap
          key={label}
          once
          aria-label={label}
          className="items-center justify-center"
          onPress={run}
        >
          <Txt
            kind="action"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            tone="on-toast"
            className="underline"
          >
            {label}
          </Txt>
        </Tap>
      ))}
    </View>
  );
}
