import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import Txt from '@/components/common/Txt';
import {weeksOf} from '@/rules/photo/months';
import {tileShape} from '@/rules/photo/tiles';
import {useTodayStore} from '@/store/todayStore';
import type {Photo, ProjectSummary} from '@/types/records';
import type {Month} from '@/types/series';
import type {EpochDay} from '@/types/time';
import {shortWeekdayText, weekStart} from '@/utils/calendarText';
import {midnightOf} from '@/utils/wallTime';

import DayTile from './DayTile';

type Props = {
  project: ProjectSummary;
  month: Month;
  days: Record<EpochDay, Photo[]>;
};

export default function MonthPage({project, month, days}: Props): ReactElement {
  const today = useTodayStore(state => state.today);
  const [start] = useState(weekStart);
  const weeks = weeksOf(month, start);
  const shape = tileShape(project);
  return (
    <View testID="month-page">
      <View aria-hidden className="flex-row pb-2">
        {/* A month's second week is always whole. */}
        {weeks[1]!.map(day => (
          <Txt
            key={day}
            kind="hint"
            tone="quiet"
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            className="flex-1 text-center uppercase"
          >
            {shortWeekdayText(midnightOf(day!))}
          </Txt>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} className="min-h-12 flex-row border-t border-rule py-1">
          {week.map((day, column) => (
            <View key={column} className="flex-1">
              {day !== null && (
                <DayTile
                  day={day}
                  today={day === today}
                  photos={days[day]}
                  first={project.first}
                  shape={shape}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
