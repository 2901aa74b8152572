import type {ReactElement} from 'react';

export default function RestoreLink(): ReactElement {
  return <></>;
}
