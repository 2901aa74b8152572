import {useWindowDimensions} from 'react-native';

import {LOW_SCREEN_PT} from '@/constants/limits';

/** Whether this is a phone on its side, where height is scarce. */
export function useLowScreen(): boolean {
  const {width, height} = useWindowDimensions();
  return width > height && height < LOW_SCREEN_PT;
}
