import { z } from 'zod';

import {
  type CalendarDate,
  calendarDateSchema,
  timestampSchema,
  toCalendarDate,
} from './calendarDate';
import { getDateOfGestationalDay, getGestation, MAX_GESTATIONAL_DAYS } from './gestation';

export const END_REASONS = ['birth', 'loss', 'unspecified'] as const;
export type EndReason = (typeof END_REASONS)[number];

export const pregnancySchema = z.object({
  id: z.string(),
  lmpDate: calendarDateSchema.nullable(),
  dueDate: calendarDateSchema,
  pregnancyStatus: z.enum(['active', 'ended']),
  endReason: z.enum(END_REASONS).nullable(),
  /** The day on which the user ended tracking. */
  endedOn: calendarDateSchema.nullable(),
  prePregnancyWeightKg: z.number().nullable(),
  heightCm: z.number().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Pregnancy = z.infer<typeof pregnancySchema>;

export const MEASUREMENT_FIELDS = { weight: 'prePregnancyWeightKg', height: 'heightCm' } as const;

/** Day 0, or the day of creation when a due date over 280 days ahead puts day 0 after it. */
export function getPregnancyStartDate({ dueDate, createdAt }: Pregnancy): CalendarDate {
  const dayZero = getDateOfGestationalDay(dueDate, 0);
  const createdOn = toCalendarDate(createdAt);
  return createdOn < dayZero ? createdOn : dayZero;
}

/**
 * Returns the pregnancy that owns a record dated `date`: the latest one that began on or before
 * it. `pregnancies` is in order of creation.
 */
export function findPregnancyForDate(
  pregnancies: readonly Pregnancy[],
  date: CalendarDate,
): Pregnancy | null {
  return pregnancies.filter((pregnancy) => getPregnancyStartDate(pregnancy) <= date).at(-1) ?? null;
}

/** Returns null for a date before every pregnancy, or after the end of the one that owns it. */
export function findPregnancyWeek(
  pregnancies: readonly Pregnancy[],
  date: CalendarDate,
): { pregnancy: Pregnancy; week: number } | null {
  const pregnancy = findPregnancyForDate(pregnancies, date);
  if (!pregnancy || (pregnancy.endedOn !== null && date > pregnancy.endedOn)) {
    return null;
  }
  const { gestationalDays, week } = getGestation(pregnancy.dueDate, date);
  return gestationalDays > MAX_GESTATIONAL_DAYS ? null : { pregnancy, week };
}
