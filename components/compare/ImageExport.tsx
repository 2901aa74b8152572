import type {ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import Button from '@/components/common/Button';
import IconButton from '@/components/common/IconButton';
import Txt from '@/components/common/Txt';
import ExportActions from '@/components/export/ExportActions';
import {useScheme} from '@/hooks/common/usePalette';
import {imageLayout} from '@/rules/compare/compareImage';
import {isLandscape} from '@/rules/photo/geometry';
import type {ImageContent, ImageStyle} from '@/types/compare';

import FullScreen from './FullScreen';
import ImageOptions from './ImageOptions';
import ImagePreview from './ImagePreview';

type Props = {
  content: ImageContent;
  makeFile(): Promise<string>;
  onRestyle(style: ImageStyle): void;
  onUpgrade(): void;
  onClose(): void;
};

/** The preview is live. The file is made only when it is saved or shared. */
export default function ImageExport({
  content,
  makeFile,
  onRestyle,
  onUpgrade,
  onClose,
}: Props): ReactElement {
  const sideways = isLandscape(useWindowDimensions());
  const layout = imageLayout(content.photos, content.style);
  const heading = (
    <View className="min-h-[52px] flex-row items-center gap-1 pl-2 pr-4">
      <IconButton label="Close" icon="close" onPress={onClose} />
      <Txt
        kind="figure"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="flex-1"
      >
        Your image
      </Txt>
      <Txt kind="hint" tone="quiet" maxFontSizeMultiplier={1.3}>
        {layout.width} × {layout.height}
      </Txt>
    </View>
  );
  const preview = <ImagePreview content={content} layout={layout} />;
  return (
    <FullScreen label="Your image" scheme={useScheme()} onClose={onClose}>
      <View className={`flex-1 ${sideways ? 'flex-row' : ''}`}>
        {!sideways && heading}
        {!sideways && preview}
        <View
          className={
            sideways ? 'w-[340px]' : 'w-full max-w-[560px] shrink self-center'
          }
        >
          {sideways && heading}
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerClassName="px-3 pt-1"
          >
            <ImageOptions style={content.style} onChange={onRestyle} />
            {content.watermark && (
              <Button
                kind="link"
                label="Remove the watermark"
                onPress={onUpgrade}
              />
            )}
          </ScrollView>
          <View className="px-3 pb-3 pt-1">
            <ExportActions
              key={JSON.stringify(content)}
              path={makeFile}
              mimeType="image/png"
            />
          </View>
        </View>
        {sideways && preview}
      </View>
    </FullScreen>
  );
}
