import type {ReactElement} from 'react';

import ExplainedRow from '@/components/common/ExplainedRow';
import Icon from '@/components/common/Icon';

type Props = {label: string; detail: string; onPress(): void};

export default function SettingsRow({
  label,
  detail,
  onPress,
}: Props): ReactElement {
  return (
    <ExplainedRow
      once
      label={label}
      explanation={detail}
      onPress={onPress}
      className="border-t border-rule py-3"
      mark={<Icon name="chevron-forward" size={16} />}
    />
  );
}
