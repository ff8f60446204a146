import { addCalendarDays, type CalendarDate, countDaysBetween } from './calendarDate';
import { clamp } from './clamp';

export const DAYS_PER_WEEK = 7;
export const PREGNANCY_LENGTH_DAYS = 280;
export const FIRST_WEEK = 1;
export const LAST_WEEK = 42;
/** The highest gestational day that an accepted last-period date can give. */
export const MAX_GESTATIONAL_DAYS = 300;
export const MOON_COUNT = 10;

/** Gestational days at which each trimester starts and ends: 14+0, 28+0 and 40+0. */
export const TRIMESTERS = [
  { name: 'first', startDay: 0, endDay: 98 },
  { name: 'second', startDay: 98, endDay: 196 },
  { name: 'third', startDay: 196, endDay: PREGNANCY_LENGTH_DAYS },
] as const;

const POST_TERM_START_DAY = LAST_WEEK * DAYS_PER_WEEK;
const DAYS_PER_MOON = PREGNANCY_LENGTH_DAYS / MOON_COUNT;

export type TrimesterName = (typeof TRIMESTERS)[number]['name'];
export type GestationPhase = 'beforeDueDate' | 'dueToday' | 'overdue' | 'postTerm';

export interface Gestation {
  /** Days since the last period, never below 0. Every clinical threshold uses this. */
  gestationalDays: number;
  /** The week in progress, 1 to 42: one more than `completedWeeks`. */
  week: number;
  /** Days into the week, 0 to 6. */
  day: number;
  /** The clinical count of weeks, which keeps rising after week 42. */
  completedWeeks: number;
  /** Negative once the due date has passed. */
  daysRemaining: number;
  /** 0 to 1 across the 280 days. */
  progress: number;
  trimester: TrimesterName;
  /** The 28-day moon in progress, 1 to 10. */
  moon: number;
  phase: GestationPhase;
}

export function getDueDate(lmpDate: CalendarDate): CalendarDate {
  return addCalendarDays(lmpDate, PREGNANCY_LENGTH_DAYS);
}

export function getDateOfGestationalDay(
  dueDate: CalendarDate,
  gestationalDay: number,
): CalendarDate {
  return addCalendarDays(dueDate, gestationalDay - PREGNANCY_LENGTH_DAYS);
}

export function getGestation(dueDate: CalendarDate, date: CalendarDate): Gestation {
  const daysRemaining = countDaysBetween(date, dueDate);
  const gestationalDays = Math.max(0, PREGNANCY_LENGTH_DAYS - daysRemaining);
  const completedWeeks = Math.floor(gestationalDays / DAYS_PER_WEEK);
  return {
    gestationalDays,
    week: clamp(completedWeeks + 1, FIRST_WEEK, LAST_WEEK),
    day: gestationalDays % DAYS_PER_WEEK,
    completedWeeks,
    daysRemaining,
    progress: Math.min(1, gestationalDays / PREGNANCY_LENGTH_DAYS),
    trimester: TRIMESTERS.find(({ endDay }) => gestationalDays < endDay)?.name ?? 'third',
    moon: Math.min(MOON_COUNT, Math.floor(gestationalDays / DAYS_PER_MOON) + 1),
    phase: getPhase(gestationalDays),
  };
}

export function getWeekDateRange(
  dueDate: CalendarDate,
  week: number,
): { startDate: CalendarDate; endDate: CalendarDate } {
  const startDate = getDateOfGestationalDay(dueDate, (week - 1) * DAYS_PER_WEEK);
  return { startDate, endDate: addCalendarDays(startDate, DAYS_PER_WEEK - 1) };
}

function getPhase(gestationalDays: number): GestationPhase {
  if (gestationalDays >= POST_TERM_START_DAY) {
    return 'postTerm';
  }
  if (gestationalDays > PREGNANCY_LENGTH_DAYS) {
    return 'overdue';
  }
  return gestationalDays === PREGNANCY_LENGTH_DAYS ? 'dueToday' : 'beforeDueDate';
}
