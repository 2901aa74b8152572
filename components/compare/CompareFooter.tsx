import {router} from 'expo-router';
import {type ReactElement, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';

import Button from '@/components/common/Button';
import IconButton from '@/components/common/IconButton';
import Segments from '@/components/common/Segments';
import {useImageCapture} from '@/hooks/compare/useImageCapture';
import {useImageStyle} from '@/hooks/compare/useImageStyle';
import {useAllowance} from '@/hooks/paywall/useAllowance';
import {usePremiumGate} from '@/hooks/paywall/usePremiumGate';
import {earlierFirst} from '@/rules/compare/comparison';
import type {CompareChoice, LabelStyle} from '@/types/compare';
import type {Photo, ProjectSummary} from '@/types/records';

import ImageCanvas from './ImageCanvas';
import ImageExport from './ImageExport';

type Props = {
  project: ProjectSummary;
  first: Photo;
  choice: CompareChoice;
  onLabelStyle(style: LabelStyle): void;
};

const LABEL_STYLES = [
  ['days', 'Days'],
  ['weeks', 'Weeks'],
] as const;

export default function CompareFooter({
  project,
  first,
  choice,
  onLabelStyle,
}: Props): ReactElement {
  const gate = usePremiumGate();
  const {watermark} = useAllowance();
  const {fontScale} = useWindowDimensions();
  const [open, setOpen] = useState(false);
  const [style, restyle] = useImageStyle();
  // Held here, so that closing the preview does not stop a save.
  const [capture, makeFile] = useImageCapture();
  const {labelStyle} = choice;
  const photos = earlierFirst(choice);
  const content = style && {
    photos,
    first,
    projectName: project.name,
    labelStyle,
    style,
    watermark,
  };
  const openVideo = (): void =>
    router.navigate(
      `/project/${project.id}/slider-video?a=${photos.a.id}&b=${photos.b.id}&labels=${labelStyle}`,
    );
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-1 px-2 pb-2 pt-1">
      <View className="mr-auto" style={{width: 40 + 80 * fontScale}}>
        <Segments
          label="Labels"
          options={LABEL_STYLES}
          value={labelStyle}
          onChange={onLabelStyle}
        />
      </View>
      <IconButton
        label="Slider video"
        icon="film-outline"
        caption="Video"
        onPress={() => gate('sliderVideo', openVideo)}
      />
      <Button kind="pill" label="Save image" onPress={() => setOpen(true)} />
      {capture && <ImageCanvas key={capture.id} capture={capture} />}
      {open && content && (
        <ImageExport
          content={content}
          makeFile={() => makeFile(content)}
          onRestyle={restyle}
          onClose={() => setOpen(false)}
          onUpgrade={() => {
            setOpen(false);
            gate('fullExport', () => setOpen(true));
          }}
        />
      )}
    </View>
  );
}
