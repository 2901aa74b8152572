import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import Sheet from '@/components/common/Sheet';
import Spinner from '@/components/common/Spinner';
import ExportActions from '@/components/export/ExportActions';
import Picture from '@/components/photo/Picture';
import {useImageCapture} from '@/hooks/compare/useImageCapture';
import {imageLayout} from '@/rules/compare/compareImage';
import {
  comparisonFileName,
  photoLabel,
  SIDES,
} from '@/rules/compare/comparison';

import ImageCanvas, {type ImageContent} from './ImageCanvas';

type Props = {
  projectName: string;
  content: ImageContent;
  onRetry(): void;
  onUpgrade(): void;
  onClose(): void;
};

/** What the sheet needs around the preview. */
const CONTROLS_PT = 400;

/** Draws the image out of sight, then previews the very file that is saved. */
export default function ImageExport({
  projectName,
  content,
  onRetry,
  onUpgrade,
  onClose,
}: Props): ReactElement {
  const {photos, first, labelStyle, watermark} = content;
  const layout = imageLayout(photos);
  const [{value: image, error}, target] = useImageCapture(
    comparisonFileName(projectName, photos, first),
    layout,
  );
  const screen = useWindowDimensions();
  const height = Math.min(
    Math.max(160, screen.height - CONTROLS_PT),
    ((Math.min(screen.width, 560) - 48) * layout.height) / layout.width,
  );
  const labels = SIDES.map(side => photoLabel(photos[side], first, labelStyle));
  return (
    <>
      <ImageCanvas layout={layout} content={content} target={target} />
      <Sheet
        title="Your comparison"
        message={`PNG, ${layout.width} × ${layout.height}`}
        closeLabel="Close"
        onClose={onClose}
      >
        <View className="gap-3 px-6 pb-4">
          {error ? (
            <>
              <Notice alert text={`The image was not made. ${error}`} />
              <Button label="Retry" onPress={onRetry} />
            </>
          ) : image ? (
            <View
              accessible
              role="img"
              aria-label={`Preview: ${labels.join(' and ')}`}
              style={{height}}
            >
              <Picture uri={image.uri} contentFit="contain" />
            </View>
          ) : (
            <View className="justify-center" style={{height: height + 66}}>
              <Spinner label="Making the image" />
            </View>
          )}
          {image && <ExportActions path={image.path} mimeType="image/png" />}
          {watermark && !error && (
            <Button
              kind="link"
              label="Remove the watermark"
              onPress={onUpgrade}
            />
          )}
        </View>
      </Sheet>
    </>
  );
}
