import type {ReactElement} from 'react';

import ProjectImport from '@/components/import/ProjectImport';
import WithProject from '@/components/shell/WithProject';

export default function ImportScreen(): ReactElement {
  return <WithProject view={ProjectImport} />;
}
