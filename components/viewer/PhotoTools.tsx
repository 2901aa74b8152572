import {router} from 'expo-router';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import Notice from '@/components/common/Notice';
import Sheet from '@/components/common/Sheet';
import SheetRow from '@/components/common/SheetRow';
import DateSheet from '@/components/photo/DateSheet';
import {usePremiumGate} from '@/hooks/paywall/usePremiumGate';
import type {Viewer} from '@/hooks/viewer/useViewer';
import {wallTimeOf} from '@/rules/photo/days';
import type {Photo, ProjectSummary} from '@/types/records';

type Props = {project: ProjectSummary; viewer: Viewer};

export default function PhotoTools({project, viewer}: Props): ReactElement {
  const [sheet, setSheet] = useState<{
    kind: 'date' | 'delete';
    photo: Photo;
  } | null>(null);
  const gate = usePremiumGate();
  const {photo, action} = viewer;
  const isCover = project.coverPhotoId === photo?.id;
  const close = (): void => {
    setSheet(null);
    action.clearError();
  };
  const tool = (
    run: (photo: Photo) => void,
  ): {className: string; onPress(): void} => ({
    className: 'flex-1',
    onPress: () => photo && run(photo),
  });

  return (
    <View className="w-full max-w-[560px] gap-2 self-center px-2 py-3">
      <Notice alert text={sheet ? null : action.error} />
      <View className="flex-row">
        <IconButton
          label={isCover ? 'Unset cover' : 'Set as cover'}
          caption="Cover"
          icon={isCover ? 'star' : 'star-outline'}
          on={isCover}
          {...tool(viewer.toggleCover)}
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
          {...tool(({id}) =>
            gate('alignment', () =>
              router.navigate(`/project/${project.id}/align/${id}`),
            ),
          )}
        />
        <IconButton
          label="Share"
          caption="Share"
          icon="share-outline"
          {...tool(viewer.share)}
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
        <Sheet
          title="Delete this photo?"
          message="You can undo this for five seconds."
          onClose={close}
        >
          <SheetRow
            label="Delete photo"
            tone="danger"
            onPress={() => {
              close();
              viewer.remove(sheet.photo);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}
