import type {ReactElement} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';

import {usePalette} from '@/hooks/common/usePalette';
import {charCount, grouped} from '@/utils/text';

import Txt from './Txt';
import {useRevealed} from './reveal';

type Props = TextInputProps & {
  label: string;
  value: string;
  /** Counted as the user types. Longer text is kept, and `problem` explains. */
  limit?: number;
  problem?: string;
};

export default function Field({
  label,
  limit,
  problem,
  ...input
}: Props): ReactElement {
  const view = useRevealed(Boolean(problem));
  return (
    <View ref={view} className="gap-2">
      <View className="flex-row items-end justify-between gap-3">
        <Txt kind="action" className="shrink">
          {label}
        </Txt>
        {limit && (
          <Txt kind="hint" tone={problem ? 'danger' : 'quiet'}>
            {`${grouped(charCount(input.value.trim()))} / ${grouped(limit)}`}
          </Txt>
        )}
      </View>
      <TextInput
        aria-label={label}
        placeholderTextColor={usePalette().quiet}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`rounded-[14px] border bg-card px-4 py-3 font-inter text-[16px] text-ink ${problem ? 'border-danger' : 'border-rule'} ${input.multiline ? 'min-h-24' : 'min-h-12'}`}
        {...input}
      />
      {problem && (
        <Txt kind="detail" tone="danger" role="alert">
          {problem}
        </Txt>
      )}
    </View>
  );
}
