import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import Slider from '@/components/common/Slider';
import Txt from '@/components/common/Txt';
import {ALIGN_RANGES} from '@/constants/limits';
import type {Alignment} from '@/hooks/align/useAlignment';
import {NO_TRANSFORM} from '@/rules/photo/geometry';

type Props = {
  alignment: Alignment;
  /** Without Premium, only Reset is offered. */
  locked: boolean;
};

const percent = (value: number): string => `${Math.round(value * 100)}%`;

const SLIDERS = [
  ['scale', 'Scale', percent],
  ['rotation', 'Rotation', (value: number) => `${value.toFixed(1)}°`],
  ['dx', 'Across', percent],
  ['dy', 'Down', percent],
] as const;

export default function AlignControls({
  alignment,
  locked,
}: Props): ReactElement {
  const {transform, live, change, save, saving} = alignment;
  return (
    <ScrollView contentContainerClassName="px-4 pb-3">
      {locked && (
        <View className="pt-3">
          <Notice text="Lining up is part of Premium. This photo stays as you lined it up, and Reset is free.">
            <Button
              kind="link"
              label="See Premium"
              onPress={() => router.navigate('/paywall?feature=alignment')}
            />
          </Notice>
        </View>
      )}
      {!locked &&
        SLIDERS.map(([key, label, format]) => (
          <View key={key} className="flex-row items-center gap-2">
            <Txt kind="detail" tone="quiet" className="min-w-16">
              {label}
            </Txt>
            <View className="flex-1">
              <Slider
                label={label}
                range={ALIGN_RANGES[key]}
                value={transform[key]}
                live={live[key]}
                format={format}
                onChange={value => change({[key]: value})}
              />
            </View>
          </View>
        ))}
      <Notice alert text={saving.error} />
      <View className="flex-row gap-3 pt-2">
        <Button
          kind="second"
          label="Reset"
          className="flex-1"
          onPress={() => change(NO_TRANSFORM)}
        />
        <Button
          label="Save"
          busy={saving.busy}
          className="flex-1"
          onPress={save}
        />
      </View>
    </ScrollView>
  );
}
