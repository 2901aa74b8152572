import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import ButtonStack from '@/components/common/ButtonStack';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import Thumb from '@/components/photo/Thumb';
import FinishedSheet from '@/components/project/FinishedSheet';
import {useAddPhotos} from '@/hooks/project/useAddPhotos';
import {useProjectActions} from '@/hooks/project/useProjectActions';
import type {ProjectSummary} from '@/types/records';

type Props = {project: ProjectSummary; onBack(): void};

export default function TooFewPhotos({project, onBack}: Props): ReactElement {
  const actions = useProjectActions();
  const add = useAddPhotos(project, actions);
  return (
    <Page
      title="Compare"
      subtitle={project.name}
      onBack={onBack}
      footer={
        <ButtonStack>
          <Button icon="camera" label="Camera" onPress={add.camera} />
          <Button
            kind="second"
            icon="images-outline"
            label="Import"
            onPress={add.import}
          />
        </ButtonStack>
      }
    >
      <Notice
        text={`A comparison needs two photos, and this project has ${project.first ? 'one' : 'none'}. Take a photo, or import older ones.`}
      />
      <Notice alert text={actions.error} />
      <View className="max-w-[340px] flex-row gap-2">
        <Thumb photo={project.first} className="aspect-[3/4] flex-1" />
        <Thumb photo={null} className="aspect-[3/4] flex-1" />
      </View>
      {add.offer && <FinishedSheet {...add.offer} />}
    </Page>
  );
}
