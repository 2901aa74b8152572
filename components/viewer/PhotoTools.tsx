import {router} from 'expo-router';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import DateSheet from '@/components/photo/DateSheet';
import DeletePhotosSheet from '@/components/photo/DeletePhotosSheet';
import {usePremiumGate} from '@/hooks/paywall/usePremiumGate';
import type {Viewer} from '@/hooks/viewer/useViewer';
import {wallTimeOf} from '@/rules/photo/days';
import type {Photo, ProjectSummary} from '@/types/records';

type Props = {project: ProjectSummary; viewer: Viewer; column: boolean};

export default function PhotoTools({
  project,
  viewer,
  column,
}: Props): ReactElement {
  const [sheet, setSheet] = useState<{
    kind: 'date' | 'delete';
    photo: Photo;
  } | null>(null);
  const gate = usePremiumGate();
  const {photo, action} = viewer;

  const close = (): void => {
    setSheet(null);
    action.clearError();
  };
  const tool = (
    run: (photo: Photo) => void,
  ): {className: string; onPress(): void} => ({
    className: 'grow',
    onPress: () => photo && run(photo),
  });

  return (
    <View
      className={
        column
          ? 'w-16 flex-1 py-1'
          : 'w-full max-w-[560px] self-center px-1 pb-2'
      }
    >
      <View className={column ? 'flex-1' : 'flex-row flex-wrap'}>
        <IconButton
          label="Compare with this"
          caption="Compare"
          icon="contrast-outline"
          {...tool(({id}) =>
            router.navigate(`/project/${project.id}/compare?a=${id}`),
          )}
        />
        {project.status === 'active' && (
          <IconButton
            label="Use as ghost"
            caption="Ghost"
            icon="layers-outline"
            on={
              project.camera.ghost === 'chosen' &&
              project.camera.ghostPhotoId === photo?.id
            }
            {...tool(viewer.makeGhost)}
          />
        )}
        <IconButton
          label="Rotate"
          caption="Rotate"
          icon="refresh-outline"
          {...tool(viewer.turn)}
        />
        <IconButton
          label="Edit date"
          caption="Date"
          icon="calendar-outline"
          {...tool(photo => setSheet({kind: 'date', photo}))}
        />
        <IconButton
          label="Line up by hand"
          caption="Line up"
          icon="move-outline"
          {...tool(({id, transform}) => {
            const open = (): void =>
              router.navigate(`/project/${project.id}/align/${id}`);
            // Reset is free, so a photo that is lined up opens on any plan.
            if (transform) open();
            else gate('alignment', open);
          })}
        />
        <IconButton
          label="Delete"
          caption="Delete"
          icon="trash-outline"
          {...tool(photo => setSheet({kind: 'delete', photo}))}
        />
      </View>
      {sheet?.kind === 'date' && (
        <DateSheet
          initial={wallTimeOf(sheet.photo)}
          error={action.error}
          onSave={time => viewer.redate(sheet.photo, time, close)}
          onClose={close}
        />
      )}
      {sheet?.kind === 'delete' && (
        <DeletePhotosSheet
          count={1}
          onClose={close}
          onDelete={() => viewer.remove(sheet.photo)}
        />
      )}
    </View>
  );
}
