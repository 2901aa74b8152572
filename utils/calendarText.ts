import {formatter} from './dateText';

const SUNDAY_FIRST = /-(US|CA|MX|BR|JP|KR|TW|HK|IN|IL|PH|ZA)\b/;

export const shortMonthText = formatter({month: 'short'});
export const shortMonthYearText = formatter({month: 'short', year: 'numeric'});
export const shortWeekdayText = formatter({weekday: 'short'});

/** 0 for Sunday, 1 for Monday. Hermes has no Intl.Locale to ask. */
export function weekStart(): number {
  return SUNDAY_FIRST.test(new Intl.DateTimeFormat().resolvedOptions().locale)
    ? 0
    : 1;
}
