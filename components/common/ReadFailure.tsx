import type {ReactElement} from 'react';

import Button from './Button';
import Notice from './Notice';

type Props = {
  read: {error?: string; retry(): void};
  /** Said before the cause. */ lead?: string;
};

/** Nothing is drawn while the read has not failed. */
export default function ReadFailure({
  read: {error, retry},
  lead,
}: Props): ReactElement {
  return (
    <Notice alert text={error && (lead ? `${lead} ${error}` : error)}>
      <Button kind="link" label="Retry" onPress={retry} />
    </Notice>
  );
}
