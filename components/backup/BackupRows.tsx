import type {ReactElement} from 'react';

export default function BackupRows(): ReactElement {
  return <></>;
}
