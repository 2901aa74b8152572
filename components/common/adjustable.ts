import type {ViewProps} from 'react-native';

import {clamp} from '@/utils/numbers';

export type Range = {min: number; max: number; step: number};

export const PERCENT: Range = {min: 0, max: 100, step: 1};

export function snap(value: number, {min, max, step}: Range): number {
  'worklet';
  // Rounded again, or a step of 0.1 would give 0.30000000000000004.
  return clamp(
    Math.round(Math.round(value / step) * step * 1e6) / 1e6,
    min,
    max,
  );
}

/** Makes a view a slider for the keyboard and for screen readers. */
export function adjustableProps(
  label: string,
  value: number,
  range: Range,
  onChange: (value: number) => void,
): ViewProps {
  const {min, max, step} = range;
  const leap = Math.max(step, (max - min) / 10);
  const moves: Record<string, number> = {
    ArrowLeft: -step,
    ArrowDown: -step,
    ArrowRight: step,
    ArrowUp: step,
    PageDown: -leap,
    PageUp: leap,
    Home: min - max,
    End: max - min,
    decrement: -leap,
    increment: leap,
  };
  const move = (name: string): void =>
    onChange(snap(value + (moves[name] ?? 0), range));
  const keys = {
    onKeyDown(event: KeyboardEvent) {
      if (!(event.key in moves)) return;
      event.preventDefault();
      move(event.key);
    },
  };
  return {
    accessible: true,
    role: 'slider',
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    accessibilityActions: [{name: 'increment'}, {name: 'decrement'}],
    onAccessibilityAction: event => move(event.nativeEvent.actionName),
    ...keys,
  };
}
