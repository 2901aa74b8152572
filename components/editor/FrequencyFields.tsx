import {type ReactElement, useState} from 'react';

import Choices from '@/components/common/Choices';
import Field from '@/components/common/Field';
import Group from '@/components/common/Group';
import {FREQUENCY_NAMES} from '@/constants/wording';
import type {Frequency, ProjectDraft} from '@/types/records';

type Props = {
  draft: ProjectDraft;
  problem?: string;
  onChange(changes: Partial<ProjectDraft>): void;
};

const OPTIONS = Object.entries(FREQUENCY_NAMES) as [Frequency, string][];

export default function FrequencyFields({
  draft,
  problem,
  onChange,
}: Props): ReactElement {
  const [days, setDays] = useState(String(draft.frequencyDays ?? 3));
  return (
    <Group title="How often">
      <Choices
        label="How often"
        options={OPTIONS}
        value={draft.frequency}
        onChange={frequency =>
          onChange({frequency, frequencyDays: Number(days)})
        }
      />
      {draft.frequency === 'everyNDays' && (
        <Field
          label="Days between photos"
          inputMode="numeric"
          value={days}
          problem={problem}
          onChangeText={text => {
            setDays(text);
            onChange({frequencyDays: Number(text)});
          }}
        />
      )}
    </Group>
  );
}
