import {useLocalSearchParams} from 'expo-router';
import type {ReactElement} from 'react';

import DarkGround from '@/components/common/DarkGround';
import Missing from '@/components/shell/Missing';
import {usePhotoPlace} from '@/hooks/useViewer';
import type {ProjectSummary} from '@/types/records';

import SeriesViewer from './SeriesViewer';

type Props = {project: ProjectSummary};

export default function RouteViewer({project}: Props): ReactElement {
  const {photoId} = useLocalSearchParams<{photoId: string}>();
  const {value: start, error} = usePhotoPlace(photoId);
  if (start === null || error) return <Missing thing="photo" />;
  return (
    <DarkGround>
      {start !== undefined && <SeriesViewer project={project} start={start} />}
    </DarkGround>
  );
}
