import {useLocalSearchParams} from 'expo-router';
import type {ReactElement} from 'react';

import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import PremiumOnly from '@/components/paywall/PremiumOnly';
import ProjectMonthCard from '@/components/summary/ProjectMonthCard';
import {DAY_MS} from '@/constants/limits';
import {goBack} from '@/hooks/navigation';
import {useMonthlySummary} from '@/hooks/useMonthlySummary';
import {monthText} from '@/utils/dateText';

export default function SummaryScreen(): ReactElement {
  const {month} = useLocalSearchParams<{month?: string}>();
  const {value: months, error, firstDay} = useMonthlySummary(month);
  return (
    <PremiumOnly feature="summary" title="Summary">
      <Page
        title="Summary"
        subtitle={monthText(firstDay * DAY_MS)}
        onBack={goBack}
      >
        <Notice alert text={error} />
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
