import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import Choices from '@/components/common/Choices';
import Sheet from '@/components/common/Sheet';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import {firstDayOf, runOf, yearOf} from '@/rules/photo/months';
import type {Month, MonthCount} from '@/types/series';
import {shortMonthText} from '@/utils/calendarText';
import {counted, grouped} from '@/utils/text';
import {midnightOf} from '@/utils/wallTime';

type Props = {
  month: Month;
  range: {min: Month; max: Month};
  months: MonthCount[];
  onChoose(month: Month): void;
  onClose(): void;
};

export default function MonthSheet({
  month,
  range,
  months,
  onChoose,
  onClose,
}: Props): ReactElement {
  const [year, setYear] = useState(yearOf(month));
  // One photo dated decades ago must not list every year between.
  const years = [
    ...new Set(
      [...months.map(each => each.month), range.max, month].map(yearOf),
    ),
  ].sort((a, b) => a - b);
  return (
    <Sheet title="Go to a month" onClose={onClose}>
      <View className="gap-3 px-6 pb-4">
        <Choices
          label="Year"
          options={years.map(each => [each, String(each)] as const)}
          value={year}
          onChange={setYear}
        />
        <View className="-mx-0.5 flex-row flex-wrap">
          {Array.from({length: 12}, (_, index) => year * 12 + index).map(
            each => {
              const name = shortMonthText(midnightOf(firstDayOf(each)));
              const {count} = runOf(months, each);
              return (
                <View key={each} className="w-1/4 p-0.5">
                  <Tap
                    once
                    aria-label={`${name} ${counted(count, 'photo')}, ${year}`}
                    disabled={each < range.min || each > range.max}
                    className={`items-center rounded-[10px] border-2 bg-card py-1.5 ${each === month ? 'border-link' : 'border-transparent'}`}
                    onPress={() => {
                      onChoose(each);
                      onClose();
                    }}
                  >
                    <Txt kind="label" maxFontSizeMultiplier={1.5}>
                      {name}
                    </Txt>
                    <Txt kind="hint" tone="quiet" maxFontSizeMultiplier={1.5}>
                      {grouped(count)}
                    </Txt>
                  </Tap>
                </View>
              );
            },
          )}
        </View>
      </View>
    </Sheet>
  );
}
