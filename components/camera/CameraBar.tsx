import type {ReactElement} from 'react';
import {View} from 'react-native';

import TopBar from '@/components/common/TopBar';
import Txt from '@/components/common/Txt';
import type {GhostCamera} from '@/hooks/camera/useGhostCamera';
import {goBack} from '@/hooks/common/navigation';

import GhostChoice from './GhostChoice';
import Toggle from './Toggle';

type Props = {camera: GhostCamera; sideways?: boolean};

export default function CameraBar({camera, sideways}: Props): ReactElement {
  const {project, settings, ghost, flipped} = camera;
  const back = (): void => goBack(`/project/${project.id}`);

  if (camera.review.shot) {
    return (
      <TopBar onBack={back}>
        <Txt
          kind="detail"
          maxFontSizeMultiplier={1.2}
          className="flex-1 text-center"
        >
          {ghost.photo
            ? 'Lined up? Hold the photo to see the ghost.'
            : 'Sharp, and easy to take again?'}
        </Txt>
        <View className="w-6" />
      </TopBar>
    );
  }
  return (
    <TopBar onBack={back}>
      {!sideways && <GhostChoice camera={camera} />}
      {ghost.photo ? (
        <Toggle
          label="Flip ghost"
          icon={flipped ? 'repeat' : 'swap-horizontal'}
          on={flipped}
          onChange={on =>
            camera.change({
              flipGhost: {...settings.flipGhost, [settings.lens]: on},
            })
          }
        />
      ) : (
        <View className="w-11" />
      )}
    </TopBar>
  );
}
