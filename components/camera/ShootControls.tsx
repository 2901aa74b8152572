import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';

import Slider from '@/components/common/Slider';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import type {GhostCamera} from '@/hooks/camera/useGhostCamera';
import {dayLabel} from '@/rules/photo/days';

import GhostChoice from './GhostChoice';
import Strip from './Strip';
import Toggle from './Toggle';

type Props = {
  camera: GhostCamera;
  opacity: SharedValue<number>;
  sideways: boolean;
};

const GUIDES = [
  ['none', 'None'],
  ['outline', 'Outline'],
  ['grid', 'Grid'],
  ['cross', 'Cross'],
] as const;

export default function ShootControls({
  camera,
  opacity,
  sideways,
}: Props): ReactElement {
  const {project, settings, change, flipped, zoom} = camera;
  const ghost = camera.ghost.photo;
  const lit = settings.light[settings.lens];
  const zoomed = zoom.value > 1;

  const guides = (
    <Strip
      label="Guide"
      options={GUIDES.filter(([guide]) => ghost || guide !== 'outline')}
      value={ghost || settings.guide !== 'outline' ? settings.guide : 'none'}
      onChange={guide => change({guide})}
    />
  );

  return (
    <>
      {sideways && (
        <View className="flex-row">
          <GhostChoice camera={camera} />
        </View>
      )}
      {ghost ? (
        <View className="flex-row items-center gap-3 px-1">
          <View>
            <Txt
              kind="hint"
              tone={flipped ? 'link' : 'quiet'}
              maxFontSizeMultiplier={1.2}
            >
              {flipped ? 'Ghost flipped' : 'Ghost'}
            </Txt>
            <Txt kind="label" maxFontSizeMultiplier={1.2}>
              {dayLabel(ghost, project.first ?? ghost)}
            </Txt>
          </View>
          <View className="flex-1">
            <Slider
              label="Ghost opacity"
              value={settings.opacity}
              live={opacity}
              format={value => `${value}%`}
              onChange={value => change({opacity: value})}
            />
          </View>
        </View>
      ) : (
        <Txt kind="hint" tone="quiet" className="min-h-11 py-1 text-center">
          Choose a spot, a distance and a light that you can repeat. This photo
          becomes the ghost.
        </Txt>
      )}
      {sideways && <View className="flex-row">{guides}</View>}
      <View className="flex-row items-center justify-between">
        <Toggle
          label="Light"
          icon={lit ? 'flash' : 'flash-off-outline'}
          on={lit}
          onChange={on =>
            change({light: {...settings.light, [settings.lens]: on}})
          }
        />
        {!sideways && guides}
        <Tap
          aria-label={`Zoom, ${zoom.value}x`}
          onPress={() => zoom.set(zoomed ? 1 : 2)}
          className="items-center justify-center"
        >
          <View
            className={`h-9 min-w-9 items-center justify-center rounded-full border px-1 ${zoomed ? 'border-link' : 'border-quiet'}`}
          >
            <Txt
              kind="tag"
              tone={zoomed ? 'link' : 'ink'}
              maxFontSizeMultiplier={1.2}
            >
              {`${zoom.value}x`}
            </Txt>
          </View>
        </Tap>
      </View>
    </>
  );
}
