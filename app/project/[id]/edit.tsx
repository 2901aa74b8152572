import type {ReactElement} from 'react';

import ProjectEditor from '@/components/editor/ProjectEditor';
import WithProject from '@/components/shell/WithProject';

export default function EditProjectScreen(): ReactElement {
  return <WithProject view={ProjectEditor} />;
}
