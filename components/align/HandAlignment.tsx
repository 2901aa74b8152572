import type {ReactElement} from 'react';

import DarkGround from '@/components/common/DarkGround';
import PremiumOnly from '@/components/paywall/PremiumOnly';
import Missing from '@/components/shell/Missing';
import Unreadable from '@/components/shell/Unreadable';
import {useAlignSubject} from '@/hooks/align/useAlignment';
import type {ProjectSummary} from '@/types/records';

import AlignEditor from './AlignEditor';

type Props = {project: ProjectSummary};

export default function HandAlignment({project}: Props): ReactElement {
  const read = useAlignSubject();
  const subject = read.value;
  if (read.error) return <Unreadable title="Line up" read={read} />;
  if (subject === null) return <Missing thing="photo" />;
  const editor = (
    <DarkGround>
      {subject && (
        <AlignEditor {...subject} first={project.first ?? subject.photo} />
      )}
    </DarkGround>
  );
  // A photo that was lined up can be reset after Premium lapses.
  if (!subject || subject.photo.transform) return editor;
  return (
    <PremiumOnly feature="alignment" title="Line up by hand">
      {editor}
    </PremiumOnly>
  );
}
