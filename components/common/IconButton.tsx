import type {ReactElement} from 'react';

import Icon, {type IconName} from './Icon';
import Tap from './Tap';
import Txt from './Txt';

type Props = {
  label: string;
  icon: IconName;
  onPress(): void;
  /** Shown under the icon. */
  caption?: string;
  /** Lit in the accent colour. */
  on?: boolean;
  disabled?: boolean;
  className?: string;
};

export default function IconButton({
  label,
  icon,
  onPress,
  caption,
  on,
  disabled,
  className = '',
}: Props): ReactElement {
  const tone = on ? 'link' : caption ? 'ink' : 'quiet';
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      className={`items-center justify-center gap-1 ${className}`}
    >
      <Icon name={icon} size={24} tone={tone} />
      {caption && (
        <Txt
          kind="tag"
          tone={tone}
          maxFontSizeMultiplier={1.2}
          className="text-center"
        >
          {caption}
        </Txt>
      )}
    </Tap>
  );
}
