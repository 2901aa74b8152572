import {useIsFocused} from 'expo-router';
import {StatusBar} from 'expo-status-bar';
import type {ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';

import DiscardSheet from '@/components/common/DiscardSheet';
import Ground from '@/components/common/Ground';
import Notice from '@/components/common/Notice';
import PaletteScope from '@/components/common/PaletteScope';
import ToastSlot from '@/components/common/ToastSlot';
import {useGhostCamera} from '@/hooks/camera/useGhostCamera';
import {useSize} from '@/hooks/common/useSize';
import {frameWithin} from '@/rules/camera/capture';
import {isLandscape} from '@/rules/photo/geometry';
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

type Props = {project: ProjectSummary};

/** The name, and two lines of the note. */
const CAPTION_PT = 56;

export default function CameraStage({project}: Props): ReactElement {
  const camera = useGhostCamera(project);
  const {review, countdown, taking} = camera;
  const {shot} = review;
  const opacity = useSharedValue(camera.settings.opacity);
  const window = useWindowDimensions();
  const sideways = isLandscape(window);
  const [space, measureSpace] = useSize();
  const [panel, measurePanel] = useSize();
  // The frame is mounted before it is measured, so that the camera starts at once.
  const frame = frameWithin(space ?? {width: 4, height: 4}, camera.landscape);
  const band = sideways || !space ? 0 : space.height - frame.height;
  const captionInBand = band >= CAPTION_PT * window.fontScale;
  const caption = space && !captionInBand && (
    <ProjectCaption project={project} />
  );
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
              {captionInBand && (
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
                    style={!sideways && {minHeight: panel?.height}}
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
                        {captionInBand ? (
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
          {countdown.left !== null && panel && (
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
