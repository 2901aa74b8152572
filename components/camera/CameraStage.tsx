import {useIsFocused} from 'expo-router';
import {StatusBar} from 'expo-status-bar';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';

import Deferred from '@/components/common/Deferred';
import Ground from '@/components/common/Ground';
import Notice from '@/components/common/Notice';
import PaletteScope from '@/components/common/PaletteScope';
import ToastSlot from '@/components/common/ToastSlot';
import {useGhostCamera} from '@/hooks/camera/useGhostCamera';
import type {ProjectSummary} from '@/types/records';

import CameraBar from './CameraBar';
import CameraFrame from './CameraFrame';
import CameraPanel from './CameraPanel';
import ClockNotice from './ClockNotice';
import CountdownOverlay from './CountdownOverlay';
import ProjectCaption from './ProjectCaption';
import ReviewGuard from './ReviewGuard';
import {BAR_PT, useStageLayout} from './useStageLayout';

type Props = {project: ProjectSummary};

export default function CameraStage({project}: Props): ReactElement {
  const camera = useGhostCamera(project);
  const {review, countdown, taking} = camera;
  const {shot} = review;
  const opacity = useSharedValue(camera.settings.opacity);
  const layout = useStageLayout(camera.landscape);
  const {sideways, frame, panel, hasBand, measureSpace} = layout;

  const lit = camera.light === 'screen';
  const error = shot
    ? review.saving.error &&
      `This photo is not saved yet. ${review.saving.error}`
    : taking.error && `No photo was taken. ${taking.error}`;

  return (
    <PaletteScope scheme={lit ? 'light' : 'dark'}>
      {useIsFocused() && <StatusBar style={lit ? 'dark' : 'light'} />}
      <Ground wide>
        {!sideways && (
          <Deferred room={{height: BAR_PT}}>
            <CameraBar camera={camera} />
          </Deferred>
        )}
        <View className={`flex-1 ${sideways ? 'flex-row' : ''}`}>
          <View
            testID="camera-space"
            className="flex-1"
            onLayout={measureSpace}
          >
            <View className="absolute inset-0 items-center justify-center">
              <CameraFrame camera={camera} opacity={opacity} size={frame} />
              {hasBand && (
                <View className="max-h-32 flex-1 justify-center px-6">
                  <ProjectCaption centred project={project} />
                </View>
              )}
            </View>
            <View
              pointerEvents="box-none"
              className="absolute inset-x-0 bottom-0"
            >
              <ToastSlot />
              {shot && <ClockNotice shot={shot} latest={project.latest} />}
              {error && (
                <View className="bg-ground px-4 py-2">
                  <Notice alert text={error} />
                </View>
              )}
            </View>
          </View>
          {/* The camera starts while its controls are drawn. */}
          <Deferred
            room={sideways ? {width: panel.width} : {height: panel.height}}
          >
            <CameraPanel camera={camera} opacity={opacity} layout={layout} />
          </Deferred>
          {countdown.left !== null && (
            <CountdownOverlay
              left={countdown.left}
              room={panel}
              sideways={sideways}
              onCancel={countdown.cancel}
            />
          )}
        </View>
        <ReviewGuard review={review} />
      </Ground>
    </PaletteScope>
  );
}
