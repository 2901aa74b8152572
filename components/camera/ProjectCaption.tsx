import type {ReactElement} from 'react';
import {View} from 'react-native';

import Txt from '@/components/common/Txt';
import type {Project} from '@/types/records';

type Props = {project: Project; centred?: boolean};

/** Whose camera this is, and the note that says how to stand. */
export default function ProjectCaption({
  project,
  centred,
}: Props): ReactElement {
  const text = {
    className: centred ? 'text-center' : '',
    maxFontSizeMultiplier: centred ? 2 : 1.1,
  };
  return (
    <View>
      <Txt kind="label" role="heading" numberOfLines={1} {...text}>
        {project.name}
      </Txt>
      {project.note !== '' && (
        <Txt kind="hint" tone="quiet" numberOfLines={centred ? 2 : 3} {...text}>
          {project.note}
        </Txt>
      )}
    </View>
  );
}
