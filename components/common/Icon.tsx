import Ionicons from '@expo/vector-icons/Ionicons';
import type {ReactElement} from 'react';

import type {ColorRole} from '@/constants/palette';
import {usePalette} from '@/hooks/common/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = {name: IconName; size?: number; tone?: ColorRole};

export default function Icon({
  name,
  size = 22,
  tone = 'quiet',
}: Props): ReactElement {
  return (
    <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />
  );
}
