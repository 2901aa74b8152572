import {router} from 'expo-router';
import type {ReactElement} from 'react';

import Icon, {type IconName} from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import {useStanding} from '@/hooks/backup/useStanding';
import {atRiskText} from '@/rules/backup/backupText';
import {counted} from '@/utils/text';

type LineProps = {icon: IconName; text: string; onPress(): void};

function Line({icon, text, onPress}: LineProps): ReactElement {
  return (
    <Tap
      once
      aria-label={text}
      onPress={onPress}
      className="shrink flex-row items-center gap-2 px-2"
    >
      <Icon name={icon} size={16} />
      <Txt
        kind="detail"
        tone="quiet"
        maxFontSizeMultiplier={1.4}
        className="shrink"
      >
        {text}
      </Txt>
      <Icon name="chevron-forward" size={14} />
    </Tap>
  );
}

/** Home's quiet line about photos that are at risk. It draws nothing while none is. */
export default function BackupStatus(): ReactElement | null {
  const {atRisk, aside} = useStanding();
  if (aside > 0) {
    return (
      <Line
        icon="images-outline"
        text={`${counted(aside, 'photo')} set aside can be brought back`}
        onPress={() => router.navigate('/settings/check')}
      />
    );
  }
  if (atRisk === 0) return null;
  return (
    <Line
      icon="archive-outline"
      text={atRiskText(atRisk)}
      onPress={() => router.navigate('/settings/backup')}
    />
  );
}
