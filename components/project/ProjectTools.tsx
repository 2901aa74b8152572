import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import Button from '@/components/common/Button';
import IconButton from '@/components/common/IconButton';
import Txt from '@/components/common/Txt';
import type {ProjectSummary} from '@/types/records';

type Props = {project: ProjectSummary; onCamera(): void; onImport(): void};

/** At the thumb, and in reach from anywhere in a long grid. */
export default function ProjectTools({
  project: {id, photoCount},
  onCamera,
  onImport,
}: Props): ReactElement {
  return (
    <View className="gap-1 border-t border-rule py-2 pl-2 pr-4">
      {photoCount < 2 && (
        <Txt kind="hint" tone="quiet" className="px-2">
          Compare and Timelapse need two photos.
        </Txt>
      )}
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className="grow flex-row">
          <IconButton
            label="Import"
            caption="Import"
            icon="images-outline"
            className="grow"
            onPress={onImport}
          />
          <IconButton
            label="Compare"
            caption="Compare"
            icon="contrast-outline"
            className="grow"
            onPress={() => router.navigate(`/project/${id}/compare`)}
          />
          <IconButton
            label="Timelapse"
            caption="Timelapse"
            icon="film-outline"
            className="grow"
            onPress={() => router.navigate(`/project/${id}/timelapse`)}
          />
        </View>
        <Button
          kind="pill"
          icon={useWindowDimensions().width < 360 ? undefined : 'camera'}
          label="Camera"
          onPress={onCamera}
        />
      </View>
    </View>
  );
}
