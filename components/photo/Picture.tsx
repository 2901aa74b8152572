import {Image, type ImageProps} from 'expo-image';
import type {ReactElement} from 'react';

type Props = Pick<ImageProps, 'contentFit' | 'onDisplay' | 'onError'> & {
  uri: string;
};

const FILL = {position: 'absolute', width: '100%', height: '100%'} as const;

/** Fills its parent. The parent carries the accessible name. */
export default function Picture({
  uri,
  contentFit = 'fill',
  ...rest
}: Props): ReactElement {
  return (
    <Image
      source={{uri}}
      accessibilityLabel=""
      accessible={false}
      contentFit={contentFit}
      // A disk cache would keep a picture after its photo is deleted.
      cachePolicy="memory"
      loading="eager"
      draggable={false}
      style={FILL}
      {...rest}
    />
  );
}
