import {type ReactElement, useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import Ground from '@/components/common/Ground';
import Icon from '@/components/common/Icon';
import IconButton from '@/components/common/IconButton';
import Notice from '@/components/common/Notice';
import ReadFailure from '@/components/common/ReadFailure';
import Tap from '@/components/common/Tap';
import ToastSlot from '@/components/common/ToastSlot';
import TopBar from '@/components/common/TopBar';
import Txt from '@/components/common/Txt';
import {useMonthPage} from '@/hooks/calendar/useMonthPage';
import {goBack} from '@/hooks/common/navigation';
import {monthName, runOf} from '@/rules/photo/months';
import type {ProjectSummary} from '@/types/records';
import {counted} from '@/utils/text';

import MonthPage from './MonthPage';
import MonthSheet from './MonthSheet';

type Props = {project: ProjectSummary};

export default function ProjectCalendar({project}: Props): ReactElement {
  const {month, show, range, months, days} = useMonthPage(project);
  const [jumping, setJumping] = useState(false);
  const narrow = useWindowDimensions().width < 360;
  const {count} = runOf(months, month);
  return (
    <Ground>
      <TopBar onBack={() => goBack(`/project/${project.id}`)}>
        <Txt
          kind="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="flex-1"
        >
          {project.name}
        </Txt>
      </TopBar>
      <ScrollView
        tabIndex={0}
        className="rounded-t-[10px] bg-card"
        contentContainerClassName="w-full max-w-[520px] gap-2 self-center px-2 py-3"
      >
        {/* The chevrons stay put whatever the month's name, so that they can be tapped again. */}
        <View className="flex-row items-center">
          <IconButton
            label="Previous month"
            icon="chevron-back"
            on
            disabled={month <= range.min}
            onPress={() => show(month - 1)}
          />
          <Tap
            aria-label={`${monthName(month)}, choose a month`}
            className="flex-1 flex-row items-center justify-center gap-1"
            onPress={() => setJumping(true)}
          >
            <Txt
              kind={narrow ? 'figure' : 'section'}
              aria-live="polite"
              className="shrink text-center"
            >
              {monthName(month)}
            </Txt>
            <Icon name="caret-down" size={14} />
          </Tap>
          <IconButton
            label="Next month"
            icon="chevron-forward"
            on
            disabled={month >= range.max}
            onPress={() => show(month + 1)}
          />
        </View>
        <ReadFailure lead="The photos could not be read." read={days} />
        <MonthPage project={project} month={month} days={days.value ?? {}} />
        <View className="px-2 pt-2">
          <Notice
            text={
              days.value &&
              (count
                ? `${counted(count, 'photo')} on ${counted(Object.keys(days.value).length, 'day')}.`
                : 'No photos in this month.')
            }
          />
        </View>
      </ScrollView>
      <ToastSlot />
      {jumping && (
        <MonthSheet
          month={month}
          range={range}
          months={months}
          onChoose={show}
          onClose={() => setJumping(false)}
        />
      )}
    </Ground>
  );
}
