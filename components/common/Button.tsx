import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {usePalette} from '@/hooks/common/usePalette';

import Icon, {type IconName} from './Icon';
import Tap from './Tap';
import Txt from './Txt';

const WIDE = 'min-h-[54px] rounded-[28px] px-6 py-3';

const KINDS = {
  main: {box: `${WIDE} bg-pill`, tone: 'on-pill'},
  second: {box: `${WIDE} border border-quiet`, tone: 'ink'},
  danger: {box: `${WIDE} border border-danger`, tone: 'danger'},
  pill: {box: 'rounded-[20px] bg-pill px-5 py-2', tone: 'on-pill'},
  link: {box: 'py-2', tone: 'link'},
} as const;

type Props = {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For a place that cannot widen. */
  narrow?: boolean;
  className?: string;
};

export default function Button({
  label,
  onPress,
  kind = 'main',
  icon,
  busy,
  disabled,
  narrow,
  className = '',
}: Props): ReactElement {
  const {box, tone} = KINDS[kind];
  const palette = usePalette();
  return (
    <Tap
      once={kind !== 'link'}
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      className={`flex-row items-center justify-center gap-2 ${box} ${narrow ? '!px-2' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Txt
        kind="action"
        tone={tone}
        maxFontSizeMultiplier={narrow ? 1.5 : 2}
        className="shrink text-center"
      >
        {label}
      </Txt>
    </Tap>
  );
}
