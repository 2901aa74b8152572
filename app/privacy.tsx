import type {ReactElement} from 'react';

import {screenNamed} from '@/components/shell/screenNamed';

const LegalText = screenNamed('LegalText');

export default function PrivacyScreen(): ReactElement {
  return <LegalText name="privacy" />;
}
