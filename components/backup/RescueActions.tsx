import type {ReactElement} from 'react';

type Props = {onRestored(): Promise<void>};

export default function RescueActions({onRestored}: Props): ReactElement {
  void onRestored;
  return <></>;
}
