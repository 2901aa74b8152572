import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import Txt from './Txt';
import {useRevealed} from './reveal';

type Props = {
  /** Nothing is drawn without it. */
  text: string | null | undefined;
  /** A failure: announced at once, on a red rail. */
  alert?: boolean;
  children?: ReactNode;
};

export default function Notice({
  text,
  alert,
  children,
}: Props): ReactElement | null {
  const view = useRevealed(Boolean(alert && text));
  if (!text) return null;
  return (
    <View ref={view} className="flex-row gap-4">
      <View className={`w-2 ${alert ? 'bg-danger' : 'bg-accent'}`} />
      <View className="flex-1 items-start py-2">
        <Txt
          kind="detail"
          tone={alert ? 'ink' : 'quiet'}
          role={alert ? 'alert' : undefined}
          aria-live={alert ? 'assertive' : undefined}
          className="max-w-full"
        >
          {text}
        </Txt>
        {children}
      </View>
    </View>
  );
}
