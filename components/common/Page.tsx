import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';

import Ground from './Ground';
import ToastSlot from './ToastSlot';
import TopBar from './TopBar';
import Txt from './Txt';
import {RevealContext, useRevealing} from './reveal';
import {useLowScreen} from './useLowScreen';

type Props = {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** Stays in view under the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** Counts presses of Save. Each brings the first message on the page into view. */
  attempt?: number;
  children: ReactNode;
};

/** A sub-screen: back chevron, title, hairline, then groups 32 apart. */
export default function Page({
  title,
  subtitle,
  onBack,
  footer,
  attempt,
  children,
}: Props): ReactElement {
  const {reveal, content, scrollProps} = useRevealing(attempt);

  // On its side, a phone has no room for the large title.
  const lowScreen = useLowScreen();
  const low = lowScreen && onBack;
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <Ground>
        {onBack ? (
          <TopBar onBack={onBack}>
            {low && (
              <Txt kind="figure" role="heading" className="flex-1">
                {title}
              </Txt>
            )}
          </TopBar>
        ) : (
          <View className={lowScreen ? 'h-3' : 'h-[52px]'} />
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          {...scrollProps}
        >
          <View ref={content} collapsable={false}>
            <View
              className={`gap-1 px-6 ${low ? '' : 'border-b border-rule pb-4'}`}
            >
              {!low && (
                <Txt kind="title" role="heading">
                  {title}
                </Txt>
              )}
              {subtitle && (
                <Txt kind="detail" tone="quiet">
                  {subtitle}
                </Txt>
              )}
            </View>
            <View className={low ? 'gap-5 px-6 py-3' : 'gap-8 p-6'}>
              <RevealContext value={reveal}>{children}</RevealContext>
            </View>
          </View>
        </ScrollView>
        <ToastSlot />
        {footer && (
          <View className="gap-2 border-t border-rule px-6 py-3">{footer}</View>
        )}
      </Ground>
    </KeyboardAvoidingView>
  );
}
