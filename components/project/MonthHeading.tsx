import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';

import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import {holdsSection, type PhotoSelection} from '@/hooks/project/useSelection';
import {monthSpan} from '@/rules/photo/months';
import type {GridSection} from '@/rules/project/gridLayout';
import {counted} from '@/utils/text';

type Props = {
  section: GridSection;
  selection: PhotoSelection;
  /** The copy that sticks, which screen readers and the keyboard pass over. */
  echo?: boolean;
};

export const HEADING_PT = 44;
/** The longest month and its count then share one line on a small phone. */
const TEXT_SCALE = 1.5;

export default function MonthHeading({
  section,
  selection,
  echo,
}: Props): ReactElement {
  const title = monthSpan(section.from, section.to);
  const whole = useStore(
    selection.state,
    ({photos}) => photos && holdsSection(photos, section),
  );
  return (
    <View
      aria-hidden={echo}
      className="flex-row items-center justify-between gap-2 bg-ground px-4"
      style={{height: HEADING_PT}}
    >
      <Txt
        kind="action"
        role="heading"
        aria-level={2}
        numberOfLines={1}
        maxFontSizeMultiplier={TEXT_SCALE}
        className="shrink"
      >
        {title}
      </Txt>
      {whole === null ? (
        <Txt kind="hint" tone="quiet" maxFontSizeMultiplier={TEXT_SCALE}>
          {counted(section.count, 'photo')}
        </Txt>
      ) : (
        <Tap
          aria-label={`${whole ? 'Deselect' : 'Select'} ${title}`}
          tabIndex={echo ? -1 : 0}
          className="justify-center"
          onPress={() => selection.toggleSection(section)}
        >
          <Txt kind="label" tone="link" maxFontSizeMultiplier={TEXT_SCALE}>
            {whole ? 'Deselect' : 'Select'}
          </Txt>
        </Tap>
      )}
    </View>
  );
}
