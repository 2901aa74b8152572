import type {ReactElement} from 'react';

import WithProject from '@/components/shell/WithProject';
import {screenNamed} from '@/components/shell/screenNamed';

const RouteViewer = screenNamed('RouteViewer');

export default function PhotoScreen(): ReactElement {
  return <WithProject view={RouteViewer} />;
}
