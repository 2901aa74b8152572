import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import ToastSlot from './ToastSlot';
import Txt from './Txt';

type Props = {label: string; figure: string; children: ReactNode};

/** A small label over a figure at left, and one pill at right. */
export default function FooterBar({
  label,
  figure,
  children,
}: Props): ReactElement {
  return (
    <>
      <ToastSlot />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-5 py-3">
        <View accessible className="shrink">
          <Txt kind="hint" tone="quiet">
            {label}
          </Txt>
          <Txt kind="figure">{figure}</Txt>
        </View>
        {children}
      </View>
    </>
  );
}
