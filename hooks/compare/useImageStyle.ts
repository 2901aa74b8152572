import {useState} from 'react';

import {useRead} from '@/hooks/common/useRead';
import {services} from '@/services/device';
import {announceError} from '@/store/toastStore';
import {
  DEFAULT_IMAGE_STYLE,
  keepImageStyle,
  readImageStyle,
} from '@/tasks/compare/imageStyle';
import type {ImageStyle} from '@/types/compare';

/** The saved image's style, remembered for every project. Undefined until it is read. */
export function useImageStyle(): [
  ImageStyle | undefined,
  (style: ImageStyle) => void,
] {
  const {value, error} = useRead(['once', 'imageStyle'], () =>
    readImageStyle(services),
  );
  const [chosen, setChosen] = useState<ImageStyle>();
  return [
    chosen ?? (error ? DEFAULT_IMAGE_STYLE : value),
    style => {
      setChosen(style);
      keepImageStyle(services, style).catch(announceError);
    },
  ];
}
