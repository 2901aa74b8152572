import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import {goBack, goHome} from '@/hooks/common/navigation';

type Props = {thing: 'project' | 'photo' | 'page'};

export default function Missing({thing}: Props): ReactElement {
  return (
    <Page title="Not here" onBack={goBack}>
      <Notice
        text={`This ${thing} is not in your journal. It may have been deleted.`}
      />
      <Button label="Go home" onPress={goHome} />
    </Page>
  );
}
