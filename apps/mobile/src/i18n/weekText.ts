import type { CalendarDate } from '../domain/calendarDate';
import { getWeekDateRange } from '../domain/gestation';
import { formatDateRange } from './dateText';
import { i18n } from './index';

/** "11–17 Feb · in 5 weeks", or the dates alone when there is no current week. */
export function formatWeekTiming(
  dueDate: CalendarDate,
  week: number,
  currentWeek: number | undefined,
): string {
  const { startDate, endDate } = getWeekDateRange(dueDate, week);
  const dates = formatDateRange(startDate, endDate);
  return currentWeek === undefined ? dates : `${dates} · ${formatWeekOffset(week - currentWeek)}`;
}

/** Turns "a corn cob" into "Corn cob". */
export function formatSizeName(babySize: string): string {
  const name = babySize.replace(/^an? /, '');
  return name.charAt(0).toUpperCase() + name.slice(1);
}

function formatWeekOffset(weekOffset: number): string {
  if (weekOffset === 0) {
    return i18n.t('today.relativeWeek.current');
  }
  return weekOffset > 0
    ? i18n.t('today.relativeWeek.future', { count: weekOffset })
    : i18n.t('today.relativeWeek.past', { count: -weekOffset });
}
