import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** `YYYY-MM-DD` in the user's local calendar. String order is date order. */
export type CalendarDate = string;
export const calendarDateSchema = z.iso.date();

/** An ISO 8601 instant in UTC. String order is time order. */
export type Timestamp = string;
export const timestampSchema = z.iso.datetime();

/** Returns the local calendar date on which `instant` falls. */
export function toCalendarDate(instant: Date | number | Timestamp): CalendarDate {
  return formatISO(new Date(instant), { representation: 'date' });
}

export function toTimestamp(instant: Date | number): Timestamp {
  return new Date(instant).toISOString();
}

/** Returns the start of `date` in the local time zone; `new Date(date)` would parse it as UTC. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

// Day arithmetic runs in UTC, where every day has 24 hours and no time zone has to be looked up.

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toTimestamp(Date.parse(date) + dayCount * millisecondsInDay).slice(0, date.length);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}
