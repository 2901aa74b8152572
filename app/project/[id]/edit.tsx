import type {ReactElement} from 'react';

import WithProject from '@/components/shell/WithProject';
import {screenNamed} from '@/components/shell/screenNamed';

const ProjectEditor = screenNamed('ProjectEditor');

export default function EditProjectScreen(): ReactElement {
  return <WithProject view={ProjectEditor} />;
}
