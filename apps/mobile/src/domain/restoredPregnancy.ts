import type { CalendarDate } from './calendarDate';
import { getGestation, MAX_GESTATIONAL_DAYS } from './gestation';
import type { Pregnancy } from './pregnancy';

/** The pregnancy that the user names when she restores photos into an empty app. */
export interface RestoredPregnancy {
  dueDate: CalendarDate;
  status: Pregnancy['pregnancyStatus'];
}

export function canBeActive(dueDate: CalendarDate, today: CalendarDate): boolean {
  return getGestation(dueDate, today).gestationalDays <= MAX_GESTATIONAL_DAYS;
}
