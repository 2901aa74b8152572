import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, Pressable, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useScheme} from '@/hooks/usePalette';

import Overlay from './Overlay';
import PaletteScope from './PaletteScope';
import SheetRow from './SheetRow';
import Txt from './Txt';

type Props = {
  title: string;
  message?: string;
  closeLabel?: string;
  onClose(): void;
  children?: ReactNode;
};

/** Open while it is rendered. */
export default function Sheet({
  title,
  message,
  closeLabel = 'Cancel',
  onClose,
  children,
}: Props): ReactElement {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <PaletteScope scheme={useScheme()}>
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/40">
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="grow"
            style={{minHeight: top + 24}}
          />
          <View
            className="w-full max-w-[560px] shrink self-center rounded-t-[20px] bg-tint"
            style={{paddingBottom: bottom}}
          >
            <View className="mt-3 h-1 w-10 self-center rounded-full bg-quiet opacity-50" />
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-1 px-6 py-4">
                <Txt kind="figure" role="heading" aria-level={2}>
                  {title}
                </Txt>
                {message && (
                  <Txt kind="detail" tone="quiet">
                    {message}
                  </Txt>
                )}
              </View>
              {children}
              <SheetRow label={closeLabel} tone="quiet" onPress={onClose} />
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </PaletteScope>
    </Overlay>
  );
}
