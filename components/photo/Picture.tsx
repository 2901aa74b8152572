import {Image, type ImageProps} from 'expo-image';
import {memo, type ReactElement} from 'react';

type Props = Pick<ImageProps, 'contentFit' | 'onDisplay' | 'onError'> & {
  uri: string;
};

const FILL = {position: 'absolute', width: '100%', height: '100%'} as const;

/**
 * Fills its parent. The parent carries the accessible name. In a browser
 * expo-image lays out the page each time it renders, hence the memo.
 */
export default memo(function Picture({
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
});
