import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import Deferred from '@/components/common/Deferred';
import Txt from '@/components/common/Txt';
import Picture from '@/components/photo/Picture';
import type {GhostCamera} from '@/hooks/camera/useGhostCamera';
import {useOutlineAhead} from '@/hooks/camera/useOutline';
import {tiltFor} from '@/rules/camera/ghost';
import type {Size} from '@/types/geometry';

import CameraState from './CameraState';
import FrameGestures from './FrameGestures';
import GhostLayers from './GhostLayers';
import GuideLines from './GuideLines';
import TiltMark from './TiltMark';
import Viewfinder from './Viewfinder';

type Props = {camera: GhostCamera; size: Size; opacity: SharedValue<number>};

const FILL = {position: 'absolute', width: '100%', height: '100%'} as const;

/** The one rectangle that the preview, ghost, guides and review all share. */
export default function CameraFrame({
  camera,
  size,
  opacity,
}: Props): ReactElement {
  const {session, settings, ghost, zoom} = camera;
  const {shot} = camera.review;
  const {status} = session;
  const [held, setHeld] = useState(false);
  const {live} = zoom;
  const zoomed = useAnimatedStyle(() => ({transform: [{scale: live.get()}]}));
  const guide = shot ? 'none' : settings.guide;
  const fault =
    status === 'denied' || status === 'missing' || status === 'busy';
  const aiming = status === 'live' && !shot;
  const shooting = camera.taking.busy || camera.countdown.left !== null;
  useOutlineAhead(aiming && !shooting ? ghost.photo : null);

  return (
    <View
      testID="camera-frame"
      className="overflow-hidden bg-black"
      style={size}
    >
      {(status === 'asking' || status === 'starting') && (
        <View className="absolute inset-0 justify-center bg-ground p-6">
          <Txt kind="detail" tone="quiet" className="text-center">
            Starting the camera. If you are asked, allow it.
          </Txt>
        </View>
      )}
      <Animated.View testID="camera-zoom" style={[FILL, zoomed]}>
        {session.key && (
          <Viewfinder
            key={session.key}
            ref={camera.viewfinder}
            lens={settings.lens}
            torch={camera.light === 'torch'}
            onReady={session.onReady}
            onFault={session.onFault}
          />
        )}
      </Animated.View>
      {shot && (
        <View
          accessible
          role="img"
          aria-label="The photo you just took"
          className="absolute inset-0 bg-black"
        >
          <Picture uri={shot.uri} contentFit="contain" />
        </View>
      )}
      {ghost.photo && !ghost.pending && (
        <GhostLayers
          photo={ghost.photo}
          frame={size}
          opacity={opacity}
          outline={guide === 'outline'}
          // The shot is flipped already, so the review shows both as they are stored.
          flipped={camera.flipped && !shot}
          hidden={held && !shot}
          solid={held && shot !== null}
        />
      )}
      {(guide === 'grid' || guide === 'cross') && <GuideLines kind={guide} />}
      {aiming && (
        <TiltMark
          held={camera.tilt}
          aim={tiltFor(ghost.photo, settings.lens)}
          lens={settings.lens}
        />
      )}
      {fault && !shot ? (
        <CameraState fault={status} onRetry={session.retry} />
      ) : (
        <Deferred>
          <FrameGestures zoom={zoom} zoomable={aiming} onHold={setHeld} />
        </Deferred>
      )}
    </View>
  );
}
