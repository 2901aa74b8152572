import type {ReactElement} from 'react';

import Icon, {type IconName} from './Icon';
import Tap from './Tap';
import Txt, {type Tone} from './Txt';

type Props = {
  label: string;
  onPress(): void;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
};

export default function SheetRow({
  label,
  onPress,
  icon,
  tone = 'ink',
  disabled,
}: Props): ReactElement {
  return (
    <Tap
      once
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      className="flex-row items-center gap-3 border-t border-folder px-6 py-4"
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Txt tone={tone} className="shrink">
        {label}
      </Txt>
    </Tap>
  );
}
