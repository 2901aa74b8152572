import type {ReactElement} from 'react';

import {screenNamed} from '@/components/shell/screenNamed';

const LegalText = screenNamed('LegalText');

export default function TermsScreen(): ReactElement {
  return <LegalText name="terms" />;
}
