import {useIsFocused} from 'expo-router';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
} from 'react';
import {KeyboardAvoidingView, Pressable, ScrollView, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useScheme} from '@/hooks/common/usePalette';

import Overlay from './Overlay';
import PaletteScope from './PaletteScope';
import SheetRow from './SheetRow';
import Txt from './Txt';
import {shieldLastTap} from './secondTaps';
import {useSheetSlide} from './useSheetSlide';

type Props = {
  title: string;
  message?: string;
  closeLabel?: string;
  onClose(): void;
  children?: ReactNode;
};

const PANEL = {
  width: '100%',
  maxWidth: 560,
  flexShrink: 1,
  alignSelf: 'center',
} as const;
const FILL = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
} as const;

/** Open while it is rendered. It closes when another screen comes to the front. */
export default function Sheet({
  title,
  message,
  closeLabel = 'Cancel',
  onClose,
  children,
}: Props): ReactElement | null {
  const {top, bottom} = useSafeAreaInsets();
  const scheme = useScheme();
  const inFront = useIsFocused();
  const {away, dragged, drag, dismiss} = useSheetSlide(onClose);
  const slid = useAnimatedStyle(() => ({
    transform: [
      {translateY: `${away.get() * 100}%`},
      {translateY: dragged.get()},
    ],
  }));
  const dimmed = useAnimatedStyle(() => ({opacity: 1 - away.get()}));

  useLayoutEffect(shieldLastTap, []);
  useEffect(() => {
    if (!inFront) onClose();
  }, [inFront, onClose]);

  if (!inFront) return null;
  return (
    <Overlay label={title} onClose={dismiss}>
      <PaletteScope scheme={scheme}>
        <Animated.View style={[FILL, dimmed]}>
          <View className="flex-1 bg-black/40" />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          className="flex-1 overflow-hidden"
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={dismiss}
            className="grow"
            style={{minHeight: top + 24}}
          />
          <Animated.View style={[PANEL, slid]}>
            <View
              className="shrink rounded-t-[20px] bg-tint"
              style={{paddingBottom: bottom}}
            >
              <GestureDetector gesture={drag}>
                <View
                  testID="sheet-handle"
                  collapsable={false}
                  className="px-6 pb-1"
                >
                  <View className="mb-4 mt-3 h-1 w-10 self-center rounded-full bg-quiet opacity-50" />
                  <Txt kind="figure" role="heading" aria-level={2}>
                    {title}
                  </Txt>
                </View>
              </GestureDetector>
              <ScrollView keyboardShouldPersistTaps="handled">
                <View className="px-6 pb-3">
                  {message && (
                    <Txt kind="detail" tone="quiet">
                      {message}
                    </Txt>
                  )}
                </View>
                {children}
                <SheetRow label={closeLabel} tone="quiet" onPress={dismiss} />
              </ScrollView>
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </PaletteScope>
    </Overlay>
  );
}
