import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';

import IconButton from '@/components/common/IconButton';
import DatesSheet from '@/components/photo/DatesSheet';
import DeletePhotosSheet from '@/components/photo/DeletePhotosSheet';
import type {PhotoSelection} from '@/hooks/project/useSelection';
import {useSelectionActions} from '@/hooks/project/useSelectionActions';
import type {ProjectSummary} from '@/types/records';

import MoveSheet from './MoveSheet';
import SendPhotosSheet from './SendPhotosSheet';

type Props = {project: ProjectSummary; selection: PhotoSelection};

export default function SelectionTools({
  project,
  selection,
}: Props): ReactElement {
  const photos = [
    ...(useStore(selection.state, state => state.photos)?.values() ?? []),
  ];
  const {action, ...actions} = useSelectionActions(
    project,
    photos,
    selection.end,
  );
  const [sheet, setSheet] = useState<
    'move' | 'dates' | 'send' | 'delete' | null
  >(null);
  const onClose = (): void => {
    setSheet(null);
    action.clearError();
  };
  const opens = (
    kind: typeof sheet,
  ): {className: string; disabled: boolean; onPress(): void} => ({
    className: 'grow',
    disabled: photos.length === 0,
    onPress: () => setSheet(kind),
  });

  return (
    <View className="flex-row border-t border-rule p-2">
      <IconButton
        label="Save or share"
        caption="Share"
        icon="share-outline"
        {...opens('send')}
      />
      <IconButton
        label="Move"
        caption="Move"
        icon="folder-open-outline"
        {...opens('move')}
      />
      <IconButton
        label="Change dates"
        caption="Dates"
        icon="calendar-outline"
        {...opens('dates')}
      />
      <IconButton
        label="Compare"
        caption="Compare"
        icon="contrast-outline"
        className="grow"
        disabled={photos.length !== 2}
        onPress={actions.compare}
      />
      <IconButton
        label="Delete"
        caption="Delete"
        icon="trash-outline"
        {...opens('delete')}
      />
      {sheet === 'send' && (
        <SendPhotosSheet project={project} photos={photos} onClose={onClose} />
      )}
      {sheet === 'move' && (
        <MoveSheet
          from={project}
          count={photos.length}
          error={action.error}
          onMove={actions.moveTo}
          onClose={onClose}
        />
      )}
      {sheet === 'dates' && photos.length > 0 && (
        <DatesSheet
          photos={photos}
          error={action.error}
          onSave={actions.redate}
          onClose={onClose}
        />
      )}
      {sheet === 'delete' && (
        <DeletePhotosSheet
          count={photos.length}
          onDelete={actions.remove}
          onClose={onClose}
        />
      )}
    </View>
  );
}
