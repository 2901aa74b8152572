import {useLocalSearchParams} from 'expo-router';
import type {ReactElement} from 'react';

import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import ReadFailure from '@/components/common/ReadFailure';
import PremiumOnly from '@/components/paywall/PremiumOnly';
import ProjectMonthCard from '@/components/summary/ProjectMonthCard';
import {goBack} from '@/hooks/common/navigation';
import {useMonthlySummary} from '@/hooks/summary/useMonthlySummary';
import {monthText} from '@/utils/dateText';
import {midnightOf} from '@/utils/wallTime';

export default function SummaryScreen(): ReactElement {
  const {month} = useLocalSearchParams<{month?: string}>();
  const {value: months, firstDay, ...read} = useMonthlySummary(month);
  return (
    <PremiumOnly feature="summary" title="Summary">
      <Page
        title="Summary"
        subtitle={monthText(midnightOf(firstDay))}
        onBack={goBack}
      >
        <ReadFailure read={read} />
        {months?.length === 0 && (
          <Notice text="No active project had a photo by the end of this month." />
        )}
        {months?.map(each => (
          <ProjectMonthCard key={each.project.id} month={each} />
        ))}
      </Page>
    </PremiumOnly>
  );
}
