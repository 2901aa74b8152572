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
  height: number;
  selection: PhotoSelection;
  /** The copy that sticks, which screen readers and the keyboard pass over. */
  echo?: boolean;
};

export default function MonthHeading({
  section,
  height,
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
      style={{height}}
    >
      <Txt
        kind="action"
        role="heading"
        aria-level={2}
        numberOfLines={1}
        className="shrink"
      >
        {title}
      </Txt>
      {whole === null ? (
        <Txt kind="hint" tone="quiet" numberOfLines={1}>
          {counted(section.count, 'photo')}
        </Txt>
      ) : (
        <Tap
          aria-label={`${whole ? 'Deselect' : 'Select'} ${title}`}
          tabIndex={echo ? -1 : 0}
          className="justify-center"
          onPress={() => selection.toggleSection(section)}
        >
          <Txt kind="label" tone="link">
            {whole ? 'Deselect' : 'Select'}
          </Txt>
        </Tap>
      )}
    </View>
  );
}
