import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import ReadFailure from '@/components/common/ReadFailure';
import Slider from '@/components/common/Slider';
import {useSize} from '@/hooks/common/useSize';
import type {StageState} from '@/hooks/compare/useStageGestures';
import {usePhotoUri} from '@/hooks/photo/usePhotoUri';
import {NO_ZOOM, stageLayout} from '@/rules/compare/compareStage';
import {SIDES} from '@/rules/compare/comparison';
import type {CompareMode, Pair, Zoom} from '@/types/compare';
import type {Photo} from '@/types/records';

import StageButton from './StageButton';
import StageFrame from './StageFrame';

type Props = {
  photos: Pair<Photo>;
  labels: Pair<string>;
  mode: CompareMode;
  state: StageState;
  full: boolean;
  onFull(full: boolean): void;
};

const BUTTON_ZOOM: Zoom = {scale: 2.5, x: 0, y: 0};

/** The picture, as large as the room allows, with its buttons and the fade's slider. */
export default function Stage({
  photos,
  labels,
  mode,
  state,
  full,
  onFull,
}: Props): ReactElement {
  const [room, measure] = useSize();
  const {fade, zoom, zoomed, setZoomed, whole, setWhole} = state;
  const layout = room && stageLayout(photos, mode, room, whole);
  const largest = room && stageLayout(photos, mode, room);
  const trims = largest && largest.picture.width > largest.pane.width;
  const toggleZoom = (): void => {
    zoom.set(zoomed ? NO_ZOOM : BUTTON_ZOOM);
    setZoomed(!zoomed);
  };

  // Inside the picture, the divider would cut a photo's own message in half.
  const files = {
    a: usePhotoUri(photos.a, 'screen'),
    b: usePhotoUri(photos.b, 'screen'),
  };
  const failed = SIDES.find(side => files[side].error);

  return (
    <View className="flex-1">
      <View testID="compare-room" onLayout={measure} className="flex-1">
        <View className="absolute inset-0 items-center justify-center">
          {failed && (
            <View className="w-full max-w-[560px] px-6">
              <ReadFailure
                lead={`The photo of ${labels[failed]} cannot be shown.`}
                read={files[failed]}
              />
              {full && (
                <Button
                  kind="link"
                  label="Leave full screen"
                  onPress={() => onFull(false)}
                />
              )}
            </View>
          )}
          {layout && !failed && (
            <View style={layout.size}>
              <StageFrame
                photos={photos}
                labels={labels}
                mode={mode}
                layout={layout}
                state={state}
              />
              <View className="absolute bottom-0 left-0 flex-row">
                <StageButton
                  label={zoomed ? 'Zoom out' : 'Zoom in'}
                  icon={zoomed ? 'remove' : 'search'}
                  onPress={toggleZoom}
                />
                {trims && (
                  <StageButton
                    label={whole ? 'Enlarge the photos' : 'Show whole photos'}
                    icon={whole ? 'crop' : 'scan'}
                    onPress={() => setWhole(!whole)}
                  />
                )}
              </View>
              <View className="absolute bottom-0 right-0">
                <StageButton
                  once
                  label={full ? 'Leave full screen' : 'Full screen'}
                  icon={full ? 'contract' : 'expand'}
                  onPress={() => onFull(!full)}
                />
              </View>
            </View>
          )}
        </View>
      </View>
      {mode === 'fade' && (
        <View className="w-full max-w-[560px] self-center px-4">
          <Slider label="Fade" {...fade} />
        </View>
      )}
    </View>
  );
}
