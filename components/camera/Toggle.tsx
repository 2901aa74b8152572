import type {ReactElement} from 'react';

import Icon, {type IconName} from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';

type Props = {
  label: string;
  icon: IconName;
  on: boolean;
  onChange(on: boolean): void;
};

export default function Toggle({
  label,
  icon,
  on,
  onChange,
}: Props): ReactElement {
  const tone = on ? 'link' : 'quiet';
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      className="items-center justify-center"
    >
      <Icon name={icon} size={20} tone={tone} />
      <Txt kind="tag" tone={tone} maxFontSizeMultiplier={1.2}>
        {label}
      </Txt>
    </Tap>
  );
}
