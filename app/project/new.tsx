import type {ReactElement} from 'react';

import ProjectEditor from '@/components/editor/ProjectEditor';

export default function NewProjectScreen(): ReactElement {
  return <ProjectEditor />;
}
