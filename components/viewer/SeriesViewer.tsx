import type {ReactElement} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import ToastSlot from '@/components/common/ToastSlot';
import TopBar from '@/components/common/TopBar';
import Txt from '@/components/common/Txt';
import SeriesFailure from '@/components/photo/SeriesFailure';
import {goBack} from '@/hooks/common/navigation';
import {useViewer} from '@/hooks/viewer/useViewer';
import {dayLabel, wallTimeOf} from '@/rules/photo/days';
import type {ProjectSummary} from '@/types/records';
import {dateTimeText} from '@/utils/dateText';
import {grouped} from '@/utils/text';

import Pager from './Pager';
import PhotoTools from './PhotoTools';

type Props = {project: ProjectSummary; start: number};

export default function SeriesViewer({project, start}: Props): ReactElement {
  const viewer = useViewer(project, start);
  const {index, photo, show} = viewer;
  const count = project.photoCount;
  return (
    <>
      <TopBar onBack={() => goBack(`/project/${project.id}`)}>
        <View aria-live="polite" className="flex-1 items-center">
          <Txt kind="figure" role="heading">
            {photo ? dayLabel(photo, project.first ?? photo) : '…'}
          </Txt>
          <Txt kind="hint" tone="quiet">
            {photo ? dateTimeText(wallTimeOf(photo)) : ' '}
          </Txt>
        </View>
        <View className="w-11" />
      </TopBar>
      <SeriesFailure projectId={project.id} />
      <View className="flex-1">
        <Pager
          projectId={project.id}
          count={count}
          index={index}
          onIndex={show}
        />
        <ToastSlot floating />
      </View>
      <View className="flex-row items-center justify-center gap-4">
        <IconButton
          label="Previous photo"
          icon="arrow-back"
          disabled={index === 0}
          onPress={() => show(index - 1)}
        />
        <Txt
          kind="detail"
          tone="quiet"
        >{`${grouped(index + 1)} of ${grouped(count)}`}</Txt>
        <IconButton
          label="Next photo"
          icon="arrow-forward"
          disabled={index >= count - 1}
          onPress={() => show(index + 1)}
        />
      </View>
      <PhotoTools project={project} viewer={viewer} />
    </>
  );
}
