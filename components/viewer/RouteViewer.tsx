import {useLocalSearchParams} from 'expo-router';
import type {ReactElement} from 'react';

import DarkGround from '@/components/common/DarkGround';
import Missing from '@/components/shell/Missing';
import Unreadable from '@/components/shell/Unreadable';
import {usePhotoPlace} from '@/hooks/viewer/useViewer';
import type {ProjectSummary} from '@/types/records';

import SeriesViewer from './SeriesViewer';

type Props = {project: ProjectSummary};

export default function RouteViewer({project}: Props): ReactElement {
  const {photoId} = useLocalSearchParams<{photoId: string}>();
  const read = usePhotoPlace(photoId);
  const start = read.value;
  if (read.error) return <Unreadable title="Photo" read={read} />;
  if (start === null) return <Missing thing="photo" />;
  return (
    <DarkGround>
      {start !== undefined && <SeriesViewer project={project} start={start} />}
    </DarkGround>
  );
}
