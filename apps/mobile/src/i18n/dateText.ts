import { format } from 'date-fns/format';

import { type CalendarDate, parseCalendarDate, type Timestamp } from '../domain/calendarDate';

const DATE_PATTERNS = {
  /** 27 May */
  dayMonth: 'd MMMM',
  /** 3 Dec */
  dayShortMonth: 'd MMM',
  /** 20 August 2026 */
  long: 'd MMMM yyyy',
  /** 20 Aug 2026 */
  short: 'd MMM yyyy',
  /** Sunday 10 January */
  weekdayDayMonth: 'EEEE d MMMM',
  /** May 2027 */
  monthYear: 'MMMM yyyy',
  /** Sat */
  shortWeekday: 'EEE',
  /** S */
  weekdayInitial: 'EEEEE',
  /** 13 */
  day: 'd',
};

export function formatDate(date: CalendarDate, style: keyof typeof DATE_PATTERNS): string {
  return format(parseCalendarDate(date), DATE_PATTERNS[style]);
}

/** "11–17 Feb" or "31 Dec – 6 Jan". */
export function formatDateRange(startDate: CalendarDate, endDate: CalendarDate): string {
  const end = formatDate(endDate, 'dayShortMonth');
  return formatDate(startDate, 'monthYear') === formatDate(endDate, 'monthYear')
    ? `${formatDate(startDate, 'day')}–${end}`
    : `${formatDate(startDate, 'dayShortMonth')} – ${end}`;
}

/** "20:15", in local time. */
export function formatTimeOfDay(timestamp: Timestamp): string {
  return format(new Date(timestamp), 'HH:mm');
}

/** "0:42", "12:48" or "2:00:00". */
export function formatTimer(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
