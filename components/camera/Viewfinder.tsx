import {CameraView} from 'expo-camera';
import {memo, type ReactElement, useImperativeHandle, useRef} from 'react';

import {ORIGINAL_QUALITY} from '@/constants/limits';
import {useCaptureTurn} from '@/hooks/camera/useCaptureTurn';
import type {ViewfinderProps} from '@/types/camera';

const FILL = {flex: 1};

export default memo(function Viewfinder({
  ref,
  lens,
  torch,
  onReady,
  onFault,
}: ViewfinderProps): ReactElement {
  const camera = useRef<CameraView>(null);
  const {turned, onOrientation} = useCaptureTurn();

  useImperativeHandle(ref, () => ({
    capture: () =>
      turned(camera.current!.takePictureAsync({quality: ORIGINAL_QUALITY})),
  }));

  return (
    <CameraView
      ref={camera}
      style={FILL}
      facing={lens}
      enableTorch={torch}
      // Applies to the front lens only, whose preview is a mirror.
      mirror
      // Without it, Android crops the preview but not the photo.
      ratio="4:3"
      responsiveOrientationWhenOrientationLocked
      onResponsiveOrientationChanged={onOrientation}
      onCameraReady={() => onReady({hasTorch: true})}
      onMountError={() => onFault('busy')}
    />
  );
});
