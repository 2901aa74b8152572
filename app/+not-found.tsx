import type {ReactElement} from 'react';

import Missing from '@/components/shell/Missing';

export default function NotFoundScreen(): ReactElement {
  return <Missing thing="page" />;
}
