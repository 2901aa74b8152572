import type {ReactElement} from 'react';
import {View} from 'react-native';

import ReadFailure from '@/components/common/ReadFailure';
import {useSeriesFailure} from '@/hooks/photo/usePhotoAt';

type Props = {projectId: string};

export default function SeriesFailure({projectId}: Props): ReactElement {
  return (
    <View className="px-4">
      <ReadFailure
        lead="Some photos could not be read."
        read={useSeriesFailure(projectId)}
      />
    </View>
  );
}
