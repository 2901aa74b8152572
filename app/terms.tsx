import type {ReactElement} from 'react';

import LegalText from '@/components/legal/LegalText';

export default function TermsScreen(): ReactElement {
  return <LegalText name="terms" />;
}
