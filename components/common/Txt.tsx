import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';

const KINDS = {
  title: 'font-inter-800 text-[36px] leading-[42px] tracking-[-1px]',
  section: 'font-inter-800 text-[28px] leading-[34px] tracking-[-0.6px]',
  figure: 'font-inter-700 text-[18px] leading-[24px]',
  action: 'font-inter-700 text-[15px] leading-[20px]',
  row: 'font-inter text-[15px] leading-[22px]',
  label: 'font-inter-600 text-[14px] leading-[20px]',
  detail: 'font-inter text-[13px] leading-[19px]',
  tag: 'font-inter-600 text-[12px] leading-[16px]',
  hint: 'font-inter text-[12px] leading-[17px]',
};

const TONES = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  link: 'text-link',
  danger: 'text-danger',
  'on-pill': 'text-on-pill',
  'on-accent': 'text-on-accent',
  'on-toast': 'text-on-toast',
};

export type Tone = keyof typeof TONES;

type Props = TextProps & {kind?: keyof typeof KINDS; tone?: Tone};

export default function Txt({
  kind = 'row',
  tone = 'ink',
  className = '',
  ...rest
}: Props): ReactElement {
  const large = kind === 'title' || kind === 'section';
  return (
    <Text
      // Doubled, a title would not fit one word on a small phone.
      maxFontSizeMultiplier={large ? 1.3 : 2}
      className={`${KINDS[kind]} ${TONES[tone]} ${className}`}
      {...rest}
    />
  );
}
