import type {ReactElement} from 'react';
import {View} from 'react-native';

import Choices from '@/components/common/Choices';
import Icon from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import type {GhostCamera} from '@/hooks/camera/useGhostCamera';

type Props = {camera: GhostCamera};

const GHOSTS = [
  ['first', 'First'],
  ['latest', 'Latest'],
] as const;
const SHAPES = [
  [false, 'Portrait'],
  [true, 'Landscape'],
] as const;

/** Which ghost to show or, before there is one, which shape the series takes. */
export default function GhostBar({camera}: Props): ReactElement {
  const {settings, flipped, change} = camera;
  return (
    <>
      <View className="max-w-[220px] flex-1">
        {camera.ghost ? (
          <Choices
            spread
            label="Ghost"
            options={GHOSTS}
            value={settings.ghost}
            onChange={ghost => change({ghost})}
          />
        ) : (
          <Choices
            spread
            label="Frame"
            options={SHAPES}
            value={camera.landscape}
            onChange={camera.setLandscape}
          />
        )}
      </View>
      {camera.ghost ? (
        <Tap
          role="switch"
          aria-label="Flip ghost"
          aria-checked={flipped}
          onPress={() =>
            change({
              flipGhost: {...settings.flipGhost, [settings.lens]: !flipped},
            })
          }
          className={`items-center justify-center rounded-full ${flipped ? 'bg-accent' : ''}`}
        >
          <Icon
            name="swap-horizontal"
            size={24}
            tone={flipped ? 'on-accent' : 'quiet'}
          />
        </Tap>
      ) : (
        <View className="w-11" />
      )}
    </>
  );
}
