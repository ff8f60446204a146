import { z } from 'zod';

import { type CalendarDate, calendarDateSchema } from './calendarDate';
import { clamp } from './clamp';
import { getGestation } from './gestation';
import { getDisplayRange, type Scale } from './measurements';
import { getPregnancyStartDate, type Pregnancy } from './pregnancy';

export const weightEntrySchema = z.object({
  id: z.string(),
  date: calendarDateSchema,
  weightKg: z.number(),
});
export type WeightEntry = z.infer<typeof weightEntrySchema>;

/** An entry with the values that follow from the due date and from the entry before it. */
export interface WeightPoint extends WeightEntry {
  gestationalDays: number;
  week: number;
  /** Null for the first entry. */
  changeKg: number | null;
}

export type WeightDateError = 'inFuture' | 'beforePregnancy';

/** `entries` and the result are ordered newest first. */
export function toWeightPoints(
  entries: readonly WeightEntry[],
  dueDate: CalendarDate,
): WeightPoint[] {
  return entries.map((entry, index) => {
    const { gestationalDays, week } = getGestation(dueDate, entry.date);
    const previous = entries[index + 1];
    const changeKg = previous ? entry.weightKg - previous.weightKg : null;
    return { ...entry, gestationalDays, week, changeKg };
  });
}

/** `pregnancy` is the current one, which owns every date from its start. */
export function validateWeightDate(
  date: CalendarDate,
  pregnancy: Pregnancy,
  currentDate: CalendarDate,
): WeightDateError | null {
  if (date > currentDate) {
    return 'inFuture';
  }
  return date < getPregnancyStartDate(pregnancy) ? 'beforePregnancy' : null;
}

/** Returns the next multiple of 0.1 kg or 0.5 lb in `direction`, within the accepted range. */
export function stepWeight(weightKg: number, direction: 1 | -1, scale: Scale): number {
  const stepKg = (scale.unit === 'kg' ? 0.1 : 0.5) * scale.metricFactor;
  return clamp((Math.round(weightKg / stepKg) + direction) * stepKg, ...getDisplayRange(scale));
}
