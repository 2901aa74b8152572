import type {ReactElement} from 'react';

import Picture from '@/components/photo/Picture';
import {useImportPreview} from '@/hooks/import/useImportPreview';

type Props = {id: string};

export default function WaitingPicture({id}: Props): ReactElement | null {
  const uri = useImportPreview(id);
  return uri ? <Picture uri={uri} contentFit="cover" /> : null;
}
