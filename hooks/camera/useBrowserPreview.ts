import {
  type RefObject,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import {claimPreview, type Preview} from '@/services/camera/preview.web';
import {log} from '@/services/shell/log';
import type {ViewfinderProps} from '@/types/camera';

type Playing = {video: HTMLVideoElement; track: MediaStreamTrack};

const nextFrame = (): Promise<number> => new Promise(requestAnimationFrame);
const hasTorch = (track: MediaStreamTrack): boolean =>
  'torch' in track.getCapabilities();

/** expo-camera asks for no size, so it gets 640 × 480. */
async function sharpen({video, track}: Playing): Promise<void> {
  // It also resets the constraints one frame after the metadata.
  await nextFrame().then(nextFrame);
  await track.applyConstraints({
    width: 4096,
    height: 3072,
    resizeMode: 'none',
  } as MediaTrackConstraints);
  await new Promise(resolve => video.requestVideoFrameCallback(resolve));
}

/** Runs a browser's viewfinder inside the element that is given the returned ref. */
export function useBrowserPreview({
  ref,
  lens,
  torch,
  onReady,
  onFault,
}: ViewfinderProps): RefObject<HTMLDivElement | null> {
  const box = useRef<HTMLDivElement>(null);
  const preview = useRef<Preview>(null);
  const [live, setLive] = useState<Playing & {sharp: Promise<unknown>}>();

  useLayoutEffect(() => {
    const {element, fault, close} = (preview.current = claimPreview(lens));
    let open = true;
    box.current!.append(element);
    const begin = async (): Promise<void> => {
      const failure = await fault;
      if (failure) return void (open && onFault(failure));
      const video = element.querySelector('video');
      if (!video) return;
      if (video.readyState < video.HAVE_ENOUGH_DATA)
        await new Promise(done => video.addEventListener('playing', done));
      if (!open) return;
      const track = (video.srcObject as MediaStream).getVideoTracks()[0]!;
      track.onended = () => onFault('busy');
      const sharp = sharpen({video, track}).catch(log.catcher('camera size'));
      setLive({video, track, sharp});
      onReady({hasTorch: hasTorch(track)});
    };
    void begin();
    return () => {
      open = false;
      close();
    };
  }, [lens, onReady, onFault]);

  // Not through expo-camera's own prop, which would reset the size again.
  useEffect(() => {
    if (!live || !hasTorch(live.track)) return;
    const advanced = [{torch} as MediaTrackConstraintSet];
    live.sharp
      .then(() => live.track.applyConstraints({advanced}))
      .catch(log.catcher('torch'));
  }, [live, torch]);

  useImperativeHandle(ref, () => ({
    async capture() {
      await live!.sharp;
      const {videoWidth: width, videoHeight: height} = live!.video;
      const {uri} = await preview.current!.camera.current!.takePictureAsync({
        imageType: 'jpg',
        quality: 0.98,
        isImageMirror: lens === 'front',
      });
      return {uri, width, height, turn: null};
    },
  }));

  return box;
}
