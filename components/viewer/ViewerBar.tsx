import type {ReactElement} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import TopBar from '@/components/common/TopBar';
import Txt from '@/components/common/Txt';
import {goBack} from '@/hooks/common/navigation';
import type {Viewer} from '@/hooks/viewer/useViewer';
import {dayLabel, wallTimeOf} from '@/rules/photo/days';
import type {ProjectSummary} from '@/types/records';
import {dateTimeText} from '@/utils/dateText';
import {grouped} from '@/utils/text';

type Props = {project: ProjectSummary; viewer: Viewer};

export default function ViewerBar({project, viewer}: Props): ReactElement {
  const {photo, index, count} = viewer;
  const isCover = project.coverPhotoId === photo?.id;
  return (
    <TopBar onBack={() => goBack(`/project/${project.id}`)}>
      <View aria-live="polite" className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Txt kind="figure" role="heading" maxFontSizeMultiplier={1.4}>
            {photo ? dayLabel(photo, project.first ?? photo) : '…'}
          </Txt>
          <Txt
            kind="hint"
            maxFontSizeMultiplier={1.4}
          >{`${grouped(index + 1)} of ${grouped(count)}`}</Txt>
        </View>
        <Txt kind="hint" maxFontSizeMultiplier={1.4}>
          {photo ? dateTimeText(wallTimeOf(photo)) : ' '}
        </Txt>
      </View>
      <IconButton
        label={isCover ? 'Unset cover' : 'Set as cover'}
        icon={isCover ? 'star' : 'star-outline'}
        on={isCover}
        onPress={() => photo && viewer.toggleCover(photo)}
      />
      <IconButton
        label="Share"
        icon="share-outline"
        onPress={() => photo && viewer.share(photo)}
      />
    </TopBar>
  );
}
