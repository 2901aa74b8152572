import {useLocalSearchParams} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import ReadFailure from '@/components/common/ReadFailure';
import Txt from '@/components/common/Txt';
import PremiumOnly from '@/components/paywall/PremiumOnly';
import {goBack} from '@/hooks/common/navigation';
import {useMonthlySummary} from '@/hooks/summary/useMonthlySummary';
import {scheduleText} from '@/rules/summary/schedule';
import {monthText} from '@/utils/dateText';
import {midnightOf} from '@/utils/wallTime';

import ProjectMonthCard from './ProjectMonthCard';

export default function MonthlySummary(): ReactElement {
  const {month} = useLocalSearchParams<{month?: string}>();
  const {value: months, firstDay, ...read} = useMonthlySummary(month);
  const overall = scheduleText(months?.map(each => each.tally) ?? []);
  return (
    <PremiumOnly feature="summary" title="Summary">
      <Page
        title="Summary"
        subtitle={monthText(midnightOf(firstDay))}
        onBack={goBack}
      >
        <ReadFailure read={read} />
        {months?.length === 0 && (
          <Notice text="There are no active projects to sum up. Start one on Home." />
        )}
        <View className="gap-[10px]">
          {overall && <Txt kind="action">{overall}</Txt>}
          {months?.map(each => (
            <ProjectMonthCard key={each.project.id} month={each} />
          ))}
        </View>
      </Page>
    </PremiumOnly>
  );
}
