import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import Group from '@/components/common/Group';
import Page from '@/components/common/Page';
import Txt from '@/components/common/Txt';
import {goBack} from '@/hooks/common/navigation';
import {type LegalName, useLegalPage} from '@/hooks/legal/useLegalPage';

type Props = {name: LegalName};

export default function LegalText({name}: Props): ReactElement {
  const {title, summary, sections, open} = useLegalPage(name);
  return (
    <Page title={title} subtitle={summary} onBack={() => goBack('/settings')}>
      {sections.map(({heading, paragraphs, link}) => (
        <Group key={heading} title={heading}>
          {paragraphs.map(paragraph => (
            <Txt key={paragraph} selectable>
              {paragraph}
            </Txt>
          ))}
          {link && (
            <Button
              kind="link"
              icon="open-outline"
              label={link.label}
              className="self-start"
              onPress={() => open(link.url)}
            />
          )}
        </Group>
      ))}
    </Page>
  );
}
