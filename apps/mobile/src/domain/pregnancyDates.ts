import { type CalendarDate, countDaysBetween } from './calendarDate';
import { getDueDate, MAX_GESTATIONAL_DAYS } from './gestation';

const MAX_DAYS_UNTIL_DUE_DATE = 300;

export const DATE_KINDS = ['lmp', 'due'] as const;
export const DATE_FIELDS = { lmp: 'lmpDate', due: 'dueDate' } as const;

/** Which of the two dates the user entered. */
export type DateKind = (typeof DATE_KINDS)[number];
export type DateError = 'lmpInFuture' | 'lmpTooEarly' | 'dueInPast' | 'dueTooLate';

export interface PregnancyDates {
  lmpDate: CalendarDate | null;
  dueDate: CalendarDate;
}

export function validatePregnancyDate(
  kind: DateKind,
  date: CalendarDate,
  today: CalendarDate,
): DateError | null {
  const daysFromToday = countDaysBetween(today, date);
  if (kind === 'lmp') {
    if (daysFromToday > 0) {
      return 'lmpInFuture';
    }
    return daysFromToday < -MAX_GESTATIONAL_DAYS ? 'lmpTooEarly' : null;
  }
  if (daysFromToday < 0) {
    return 'dueInPast';
  }
  return daysFromToday > MAX_DAYS_UNTIL_DUE_DATE ? 'dueTooLate' : null;
}

/** An entered due date comes from a scan, so it clears the last-period date. */
export function toPregnancyDates(kind: DateKind, date: CalendarDate): PregnancyDates {
  return kind === 'lmp'
    ? { lmpDate: date, dueDate: getDueDate(date) }
    : { lmpDate: null, dueDate: date };
}
