import type {ReactElement} from 'react';

import {screenNamed} from '@/components/shell/screenNamed';

const ProjectEditor = screenNamed('ProjectEditor');

export default function NewProjectScreen(): ReactElement {
  return <ProjectEditor />;
}
