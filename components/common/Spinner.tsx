import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {usePalette} from '@/hooks/common/usePalette';

type Props = {label: string};

export default function Spinner({label}: Props): ReactElement {
  return (
    <ActivityIndicator
      aria-label={label}
      color={usePalette().link}
      className="p-6"
    />
  );
}
