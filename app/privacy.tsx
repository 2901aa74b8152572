import type {ReactElement} from 'react';

import LegalText from '@/components/legal/LegalText';

export default function PrivacyScreen(): ReactElement {
  return <LegalText name="privacy" />;
}
