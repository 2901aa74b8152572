import type {ReactElement} from 'react';

import WithProject from '@/components/shell/WithProject';
import RouteViewer from '@/components/viewer/RouteViewer';

export default function PhotoScreen(): ReactElement {
  return <WithProject view={RouteViewer} />;
}
