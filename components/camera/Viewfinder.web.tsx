import {memo, type ReactElement} from 'react';

import {useBrowserPreview} from '@/hooks/camera/useBrowserPreview';
import type {ViewfinderProps} from '@/types/camera';

// expo-camera mirrors any camera that does not say which way it faces.
const MIRRORING = {
  front: '[&_video]:!-scale-x-100',
  back: '[&_video]:!transform-none',
};

export default memo(function Viewfinder(props: ViewfinderProps): ReactElement {
  const box = useBrowserPreview(props);
  return (
    <div ref={box} className={`absolute inset-0 ${MIRRORING[props.lens]}`} />
  );
});
