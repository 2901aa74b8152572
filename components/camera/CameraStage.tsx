import type {ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';

import DarkGround from '@/components/common/DarkGround';
import DiscardSheet from '@/components/common/DiscardSheet';
import Notice from '@/components/common/Notice';
import ToastSlot from '@/components/common/ToastSlot';
import TopBar from '@/components/common/TopBar';
import {useGhostCamera} from '@/hooks/camera/useGhostCamera';
import {goBack} from '@/hooks/common/navigation';
import {useSize} from '@/hooks/common/useSize';
import {frameWithin} from '@/rules/camera/capture';
import {dayLabel} from '@/rules/photo/days';
import {isLandscape} from '@/rules/photo/geometry';
import type {ProjectSummary} from '@/types/records';

import CameraFrame from './CameraFrame';
import CountdownOverlay from './CountdownOverlay';
import GhostBar from './GhostBar';
import ReviewControls from './ReviewControls';
import ShootControls from './ShootControls';

type Props = {project: ProjectSummary};

export default function CameraStage({project}: Props): ReactElement {
  const camera = useGhostCamera(project);
  const {ghost, shot, countdown} = camera;
  const opacity = useSharedValue(camera.settings.opacity);
  const sideways = isLandscape(useWindowDimensions());
  const [space, measureSpace] = useSize();
  const [panel, measurePanel] = useSize();
  const ghostDay = ghost ? dayLabel(ghost, project.first ?? ghost) : '';
  const controls = {camera, ghostDay, opacity};

  const bar = (
    <TopBar onBack={() => goBack(`/project/${project.id}`)}>
      {!shot && <GhostBar camera={camera} />}
    </TopBar>
  );

  return (
    <DarkGround>
      {!sideways && bar}
      <View className={`flex-1 ${sideways ? 'flex-row' : ''}`}>
        <View testID="camera-space" className="flex-1" onLayout={measureSpace}>
          <View className="absolute inset-0 items-center justify-center">
            {/* Mounted before it is measured, so that the camera starts at once. */}
            <CameraFrame
              camera={camera}
              opacity={opacity}
              size={frameWithin(
                space ?? {width: 4, height: 4},
                camera.landscape,
              )}
            />
          </View>
          <ToastSlot floating />
          {camera.action.error && (
            <View className="absolute inset-x-0 bottom-0 bg-ground px-4 py-2">
              <Notice
                alert
                text={`${shot ? 'This photo is not saved yet.' : 'No photo was taken.'} ${camera.action.error}`}
              />
            </View>
          )}
        </View>
        <View
          className={
            sideways ? 'w-[300px]' : 'w-full max-w-[480px] self-center'
          }
        >
          {sideways && bar}
          <ScrollView contentContainerClassName="grow justify-center px-4">
            {shot ? (
              // As tall as the controls it replaces, so that the frame stays put.
              <View style={{minHeight: panel?.height}}>
                <ReviewControls {...controls} />
              </View>
            ) : (
              <View onLayout={measurePanel}>
                <ShootControls {...controls} />
              </View>
            )}
          </ScrollView>
        </View>
      </View>
      {countdown.left !== null && (
        <CountdownOverlay left={countdown.left} onCancel={countdown.cancel} />
      )}
      <DiscardSheet
        title="Leave without keeping this photo?"
        guard={camera.guard}
      />
    </DarkGround>
  );
}
