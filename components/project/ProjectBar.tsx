import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';

import IconButton from '@/components/common/IconButton';
import Tap from '@/components/common/Tap';
import TopBar from '@/components/common/TopBar';
import Txt from '@/components/common/Txt';
import {goBack} from '@/hooks/common/navigation';
import type {PhotoSelection} from '@/hooks/project/useSelection';
import type {ProjectSummary} from '@/types/records';
import {grouped} from '@/utils/text';

type Props = {
  project: ProjectSummary;
  selection: PhotoSelection;
  onMenu(): void;
};

const SHORT_NAME_CHARS = 16;

/** Keeps the project's name in view however far its grid is scrolled. */
export default function ProjectBar({
  project: {id, name, first},
  selection,
  onMenu,
}: Props): ReactElement {
  const chosen = useStore(selection.state, ({photos}) => photos?.size);
  const selecting = chosen !== undefined;
  const title = selecting ? `${grouped(chosen)} selected` : name;
  return (
    <TopBar onBack={selecting ? selection.end : goBack}>
      <Txt
        kind={title.length > SHORT_NAME_CHARS ? 'label' : 'figure'}
        role="heading"
        aria-live="polite"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        className="flex-1"
      >
        {title}
      </Txt>
      <View className="flex-row">
        {selecting ? (
          <Tap
            aria-label="Done"
            className="items-center justify-center"
            onPress={selection.end}
          >
            <Txt
              kind="action"
              tone="link"
              maxFontSizeMultiplier={1.2}
              className="pr-2"
            >
              Done
            </Txt>
          </Tap>
        ) : (
          <>
            {first && (
              <>
                <IconButton
                  label="Select"
                  icon="checkmark-circle-outline"
                  onPress={selection.begin}
                />
                <IconButton
                  label="Calendar"
                  icon="calendar-outline"
                  onPress={() => router.navigate(`/project/${id}/calendar`)}
                />
              </>
            )}
            <IconButton
              label="Project menu"
              icon="ellipsis-horizontal"
              onPress={onMenu}
            />
          </>
        )}
      </View>
    </TopBar>
  );
}
