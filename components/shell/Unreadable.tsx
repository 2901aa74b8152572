import type {ReactElement} from 'react';

import Page from '@/components/common/Page';
import ReadFailure from '@/components/common/ReadFailure';
import {goBack} from '@/hooks/common/navigation';
import type {Read} from '@/hooks/common/useRead';

type Props = {title: string; read: Read<unknown>};

/** In place of a screen whose subject could not be read. */
export default function Unreadable({title, read}: Props): ReactElement {
  return (
    <Page title={title} onBack={goBack}>
      <ReadFailure lead="This could not be read." read={read} />
    </Page>
  );
}
