import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';

import type {GhostCamera} from '@/hooks/camera/useGhostCamera';

import CameraBar from './CameraBar';
import GhostThumb from './GhostThumb';
import ProjectCaption from './ProjectCaption';
import ReviewControls from './ReviewControls';
import ShootControls from './ShootControls';
import ShutterRow from './ShutterRow';
import type {StageLayout} from './useStageLayout';

type Props = {
  camera: GhostCamera;
  opacity: SharedValue<number>;
  layout: StageLayout;
};

/** The controls below the frame, or beside it on a phone held sideways. */
export default function CameraPanel({
  camera,
  opacity,
  layout: {sideways, panel, hasBand, measurePanel},
}: Props): ReactElement {
  const {shot} = camera.review;
  const caption = <ProjectCaption project={camera.project} />;
  return (
    <View
      onLayout={shot ? undefined : measurePanel}
      className={
        sideways ? 'w-[300px] flex-row' : 'w-full max-w-[480px] self-center'
      }
    >
      <View className={sideways ? 'flex-1' : ''}>
        {sideways && <CameraBar sideways camera={camera} />}
        <ScrollView contentContainerClassName="grow px-3">
          {shot ? (
            // As tall as the controls it replaces, so that the frame stays put.
            <View
              className="grow"
              style={!sideways && {minHeight: panel.height}}
            >
              <ReviewControls
                camera={camera}
                opacity={opacity}
                sideways={sideways}
              />
            </View>
          ) : (
            <>
              <ShootControls
                camera={camera}
                opacity={opacity}
                sideways={sideways}
              />
              {sideways ? (
                <View className="grow justify-end py-3">{caption}</View>
              ) : (
                <ShutterRow camera={camera}>
                  {hasBand ? <GhostThumb ghost={camera.ghost} /> : caption}
                </ShutterRow>
              )}
            </>
          )}
        </ScrollView>
      </View>
      {sideways && !shot && <ShutterRow upright camera={camera} />}
    </View>
  );
}
