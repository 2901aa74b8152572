import {CameraView} from 'expo-camera';
import {
  memo,
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';

import type {CameraFault, ViewfinderProps} from '@/types/camera';

const FILL = {position: 'absolute', width: '100%', height: '100%'} as const;

const FAULTS: Record<string, CameraFault> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
  OverconstrainedError: 'missing',
};

// expo-camera mirrors any camera that does not say which way it faces.
const MIRRORING = {
  front: '[&_video]:!-scale-x-100',
  back: '[&_video]:!transform-none',
};

export default memo(function Viewfinder({
  ref,
  lens,
  onReady,
  onFault,
}: ViewfinderProps): ReactElement {
  const box = useRef<HTMLDivElement>(null);
  const camera = useRef<CameraView>(null);
  const sharpened = useRef<Promise<unknown>>(null);
  const video = (): HTMLVideoElement => box.current!.querySelector('video')!;

  useEffect(() => {
    const element = video();
    const begin = (): void => {
      const [track] = (element.srcObject as MediaStream).getVideoTracks();
      track!.onended = () => onFault('busy');
      // expo-camera asks for no size, so it gets 640 × 480. It also resets the
      // constraints one frame after the metadata, so this comes a frame later.
      sharpened.current = new Promise(requestAnimationFrame)
        .then(() => new Promise(requestAnimationFrame))
        .then(() =>
          track!.applyConstraints({
            width: 4096,
            height: 3072,
            resizeMode: 'none',
          } as MediaTrackConstraints),
        )
        .then(
          () =>
            new Promise(resolve => element.requestVideoFrameCallback(resolve)),
        )
        .catch(() => {});
      onReady();
    };
    element.addEventListener('playing', begin, {once: true});
    return () => element.removeEventListener('playing', begin);
  }, [onReady, onFault]);

  useImperativeHandle(ref, () => ({
    async capture() {
      await sharpened.current;
      const {videoWidth: width, videoHeight: height} = video();
      const {uri} = await camera.current!.takePictureAsync({
        imageType: 'jpg',
        quality: 0.98,
        isImageMirror: lens === 'front',
      });
      return {uri, width, height, turn: null};
    },
  }));

  return (
    <div ref={box} className={`absolute inset-0 ${MIRRORING[lens]}`}>
      <CameraView
        ref={camera}
        style={FILL}
        facing={lens}
        onMountError={error => onFault(FAULTS[(error as Error).name] ?? 'busy')}
      />
    </div>
  );
});
