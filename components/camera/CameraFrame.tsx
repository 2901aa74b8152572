import {type ReactElement, useState} from 'react';
import {Pressable, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';

import Txt from '@/components/common/Txt';
import Picture from '@/components/photo/Picture';
import type {GhostCamera} from '@/hooks/camera/useGhostCamera';
import type {Size} from '@/types/geometry';

import CameraState from './CameraState';
import GhostLayers from './GhostLayers';
import GuideLines from './GuideLines';
import Viewfinder from './Viewfinder';

type Props = {camera: GhostCamera; size: Size; opacity: SharedValue<number>};

/** The one rectangle that the preview, ghost, guides and review all share. */
export default function CameraFrame({
  camera,
  size,
  opacity,
}: Props): ReactElement {
  const {session, settings, ghost, shot} = camera;
  const {status} = session;
  const [held, setHeld] = useState(false);
  const guide = shot ? 'none' : settings.guide;
  const fault =
    status === 'denied' || status === 'missing' || status === 'busy';

  return (
    <View
      testID="camera-frame"
      className="overflow-hidden bg-black"
      style={size}
    >
      {(status === 'asking' || status === 'starting') && (
        <View className="absolute inset-0 justify-center p-6">
          <Txt kind="detail" tone="quiet" className="text-center">
            Starting the camera. If you are asked, allow it.
          </Txt>
        </View>
      )}
      {session.key && (
        <Viewfinder
          key={session.key}
          ref={camera.viewfinder}
          lens={settings.lens}
          onReady={session.onReady}
          onFault={session.onFault}
        />
      )}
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
      {ghost && (
        <GhostLayers
          photo={ghost}
          frame={size}
          opacity={opacity}
          outline={guide === 'outline'}
          // The shot is flipped already, so the review shows both as they are stored.
          flipped={camera.flipped && !shot}
          hidden={held}
        />
      )}
      {(guide === 'grid' || guide === 'cross') && <GuideLines kind={guide} />}
      {fault && !shot ? (
        <CameraState fault={status} onRetry={session.retry} />
      ) : (
        <Pressable
          testID="ghost-hold"
          accessible={false}
          tabIndex={-1}
          onPressIn={() => setHeld(true)}
          onPressOut={() => setHeld(false)}
          className="absolute inset-0"
        />
      )}
    </View>
  );
}
