import type {ReactElement} from 'react';

import DarkGround from '@/components/common/DarkGround';
import PremiumOnly from '@/components/paywall/PremiumOnly';
import Missing from '@/components/shell/Missing';
import {useAlignSubject} from '@/hooks/useAlignment';
import type {ProjectSummary} from '@/types/records';

import AlignDesk from './AlignDesk';

type Props = {project: ProjectSummary};

export default function HandAlignment({project}: Props): ReactElement {
  const {value: subject, error} = useAlignSubject();
  if (subject === null || error) return <Missing thing="photo" />;
  return (
    <PremiumOnly feature="alignment" title="Line up by hand">
      <DarkGround>
        {subject && (
          <AlignDesk {...subject} first={project.first ?? subject.photo} />
        )}
      </DarkGround>
    </PremiumOnly>
  );
}
