import {router} from 'expo-router';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import FooterBar from '@/components/common/FooterBar';
import IconButton from '@/components/common/IconButton';
import {useAllowance} from '@/hooks/paywall/useAllowance';
import {usePremiumGate} from '@/hooks/paywall/usePremiumGate';
import {earlierFirst, timeBetween} from '@/rules/compare/comparison';
import type {CompareChoice} from '@/types/compare';
import type {Photo, ProjectSummary} from '@/types/records';

import ImageExport from './ImageExport';

type Props = {project: ProjectSummary; first: Photo; choice: CompareChoice};

export default function CompareFooter({
  project,
  first,
  choice,
}: Props): ReactElement {
  const gate = usePremiumGate();
  const {watermark} = useAllowance();
  // Zero while the preview is closed. Each attempt draws its image afresh.
  const [attempt, setAttempt] = useState(0);
  const {photos, labelStyle} = choice;
  const start = (): void => setAttempt(count => count + 1);
  const close = (): void => setAttempt(0);
  const openVideo = (): void =>
    router.navigate(
      `/project/${project.id}/slider-video?a=${photos.a.id}&b=${photos.b.id}&labels=${labelStyle}`,
    );
  return (
    <>
      <FooterBar label="Time between" figure={timeBetween(photos, labelStyle)}>
        <View className="ml-auto flex-row items-center gap-3">
          <IconButton
            label="Slider video"
            icon="film-outline"
            caption="Video"
            onPress={() => gate('sliderVideo', openVideo)}
          />
          <Button kind="pill" label="Save image" onPress={start} />
        </View>
      </FooterBar>
      {attempt > 0 && (
        <ImageExport
          key={[
            attempt,
            watermark,
            labelStyle,
            photos.a.id,
            photos.b.id,
          ].join()}
          projectName={project.name}
          content={{photos: earlierFirst(choice), first, labelStyle, watermark}}
          onRetry={start}
          onClose={close}
          onUpgrade={() => {
            close();
            gate('fullExport', start);
          }}
        />
      )}
    </>
  );
}
