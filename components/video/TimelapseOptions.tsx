import type {ReactElement} from 'react';

import Choices from '@/components/common/Choices';
import Group from '@/components/common/Group';
import Slider from '@/components/common/Slider';
import SwitchRow from '@/components/common/SwitchRow';
import Txt from '@/components/common/Txt';
import {SECONDS_PER_PHOTO} from '@/constants/limits';
import type {TimelapseSettings} from '@/types/video';

import ColorPicker from './ColorPicker';

type Props = {
  settings: TimelapseSettings;
  change(changes: Partial<TimelapseSettings>): void;
};

const TRANSITIONS = [
  ['cut', 'Cut'],
  ['crossfade', 'Crossfade'],
] as const;
const FORMATS = [
  ['portrait', '9:16'],
  ['square', '1:1'],
  ['wide', '16:9'],
] as const;
const FRAMINGS = [
  ['fill', 'Fill'],
  ['fit', 'Fit'],
] as const;
const FRAMING_HINTS = {
  fill: 'Crops the edges. A photo that you lined up keeps its place, and any gap beside it is black.',
  fit: 'Shows each photo whole, on this colour.',
};

export default function TimelapseOptions({
  settings,
  change,
}: Props): ReactElement {
  return (
    <>
      <Group title="Format">
        <Choices
          label="Format"
          options={FORMATS}
          value={settings.aspect}
          onChange={aspect => change({aspect})}
        />
        <Choices
          label="Framing"
          options={FRAMINGS}
          value={settings.fit}
          onChange={fit => change({fit})}
        />
        <Txt kind="detail" tone="quiet">
          {FRAMING_HINTS[settings.fit]}
        </Txt>
        {settings.fit === 'fit' && (
          <ColorPicker
            value={settings.bgColor}
            onChange={bgColor => change({bgColor})}
          />
        )}
      </Group>
      <SwitchRow
        label="Day labels"
        explanation={
          settings.labels
            ? 'Each photo shows its day.'
            : 'The photos have no labels.'
        }
        value={settings.labels}
        onChange={labels => change({labels})}
      />
      <Group title="Seconds per photo">
        <Slider
          label="Seconds per photo"
          range={SECONDS_PER_PHOTO}
          value={settings.secondsPerPhoto}
          format={value => `${value.toFixed(1)} s`}
          onChange={secondsPerPhoto => change({secondsPerPhoto})}
        />
      </Group>
      <Group title="Transition">
        <Choices
          label="Transition"
          options={TRANSITIONS}
          value={settings.transition}
          onChange={transition => change({transition})}
        />
      </Group>
    </>
  );
}
