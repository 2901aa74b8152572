import {useIsFocused} from 'expo-router';
import {StatusBar} from 'expo-status-bar';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';

import DiscardSheet from '@/components/common/DiscardSheet';
import Ground from '@/components/common/Ground';
import Notice from '@/components/common/Notice';
import PaletteScope from '@/components/common/PaletteScope';
import ToastSlot from '@/components/common/ToastSlot';
import {useGhostCamera} from '@/hooks/camera/useGhostCamera';
import type {ProjectSummary} from '@/types/records';

import CameraBar from './CameraBar';
import CameraFrame from './CameraFrame';
import ClockNotice from './ClockNotice';
import CountdownOverlay from './CountdownOverlay';
import GhostThumb from './GhostThumb';
import ProjectCaption from './ProjectCaption';
import ReviewControls from './ReviewControls';
import ShootControls from './ShootControls';
import ShutterRow from './ShutterRow';
import {useStageLayout} from './useStageLayout';

type Props = {project: ProjectSummary};

export default function CameraStage({project}: Props): ReactElement {
  const camera = useGhostCamera(project);
  const {review, countdown, taking} = camera;
  const {shot} = review;
  const opacity = useSharedValue(camera.settings.opacity);
  const {sideways, frame, panel, hasBand, measureSpace, measurePanel} =
    useStageLayout(camera.landscape);
  const caption = <ProjectCaption project={project} />;
  const lit = camera.light === 'screen';
  const error = shot
    ? review.saving.error &&
      `This photo is not saved yet. ${review.saving.error}`
    : taking.error && `No photo was taken. ${taking.error}`;

  return (
    <PaletteScope scheme={lit ? 'light' : 'dark'}>
      {useIsFocused() && <StatusBar style={lit ? 'dark' : 'light'} />}
      <Ground wide>
        {!sideways && <CameraBar camera={camera} />}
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
          <View
            onLayout={shot ? undefined : measurePanel}
            className={
              sideways
                ? 'w-[300px] flex-row'
                : 'w-full max-w-[480px] self-center'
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
                        {hasBand ? (
                          <GhostThumb ghost={camera.ghost} />
                        ) : (
                          caption
                        )}
                      </ShutterRow>
                    )}
                  </>
                )}
              </ScrollView>
            </View>
            {sideways && !shot && <ShutterRow upright camera={camera} />}
          </View>
          {countdown.left !== null && (
            <CountdownOverlay
              left={countdown.left}
              room={panel}
              sideways={sideways}
              onCancel={countdown.cancel}
            />
          )}
        </View>
        <DiscardSheet
          title="Leave without keeping this photo?"
          guard={review.guard}
        />
      </Ground>
    </PaletteScope>
  );
}
