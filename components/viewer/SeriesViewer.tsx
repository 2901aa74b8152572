import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import ToastSlot from '@/components/common/ToastSlot';
import {useLowScreen} from '@/components/common/useLowScreen';
import SeriesFailure from '@/components/photo/SeriesFailure';
import {useSize} from '@/hooks/common/useSize';
import {useViewer} from '@/hooks/viewer/useViewer';
import type {ProjectSummary} from '@/types/records';

import Filmstrip from './Filmstrip';
import Pager from './Pager';
import PhotoTools from './PhotoTools';
import ViewerBar from './ViewerBar';

type Props = {project: ProjectSummary; start: number};

const VEIL = 'bg-black/60';

/** The picture has the whole screen. The controls lie over it, and a tap hides them. */
export default function SeriesViewer({project, start}: Props): ReactElement {
  const viewer = useViewer(project, start);
  const {index, count, photo, show} = viewer;
  const [room, measure] = useSize();
  const [bare, setBare] = useState(false);
  const sideways = useLowScreen();

  return (
    <View className="flex-1 bg-black" onLayout={measure}>
      {room && photo && (
        <Pager
          projectId={project.id}
          viewer={viewer}
          photo={photo}
          room={room}
          onTap={() => setBare(!bare)}
        />
      )}
      <View
        pointerEvents="box-none"
        className={`flex-1 ${sideways ? 'flex-row' : ''}`}
      >
        <View pointerEvents="box-none" className="flex-1">
          {!bare && (
            <View className={VEIL}>
              <ViewerBar project={project} viewer={viewer} />
            </View>
          )}
          <View pointerEvents="box-none" className="flex-1">
            <ToastSlot floating />
          </View>
          <View className="bg-ground">
            <SeriesFailure projectId={project.id} />
          </View>
          {!bare && (
            <View className={`flex-row items-center px-1 py-1.5 ${VEIL}`}>
              <IconButton
                label="Previous photo"
                icon="chevron-back"
                disabled={index === 0}
                onPress={() => show(index - 1)}
              />
              <Filmstrip project={project} viewer={viewer} />
              <IconButton
                label="Next photo"
                icon="chevron-forward"
                disabled={index >= count - 1}
                onPress={() => show(index + 1)}
              />
            </View>
          )}
        </View>
        {!bare && (
          <View className={VEIL}>
            <PhotoTools project={project} viewer={viewer} column={sideways} />
          </View>
        )}
      </View>
    </View>
  );
}
