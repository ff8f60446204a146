import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { z } from 'zod';

import {
  type CalendarDate,
  parseCalendarDate,
  type Timestamp,
  timestampSchema,
  toTimestamp,
} from './calendarDate';

export const exerciseSessionSchema = z.object({
  id: z.string(),
  routineId: z.string(),
  startedAt: timestampSchema,
  /** Excludes skipped steps. */
  completedSteps: z.int().nonnegative(),
  /** True when the routine reached its end, and false when it was stopped. */
  finished: z.boolean(),
});
export type ExerciseSession = z.infer<typeof exerciseSessionSchema>;

/** The start of the latest finished session, by routine id. */
export type LastFinishedTimes = Partial<Record<string, Timestamp>>;

/** `sessions` is in order of creation. */
export function getLastFinishedTimes(sessions: readonly ExerciseSession[]): LastFinishedTimes {
  return Object.fromEntries(
    sessions
      .filter(({ finished }) => finished)
      .map(({ routineId, startedAt }) => [routineId, startedAt]),
  );
}

/** Returns the first of `routines` that was never finished, or else the least recently finished. */
export function suggestRoutine<Item extends { id: string }>(
  routines: readonly Item[],
  lastFinishedTimes: LastFinishedTimes,
): Item | undefined {
  const getFinishTime = ({ id }: Item): number => new Date(lastFinishedTimes[id] ?? 0).getTime();
  const earliestTime = Math.min(...routines.map(getFinishTime));
  return routines.find((routine) => getFinishTime(routine) === earliestTime);
}

/** Counts the sessions finished since the Monday on or before `currentDate`. */
export function countFinishedThisWeek(
  sessions: readonly ExerciseSession[],
  currentDate: CalendarDate,
): number {
  const weekStart = toTimestamp(startOfISOWeek(parseCalendarDate(currentDate)));
  return sessions.filter(({ finished, startedAt }) => finished && startedAt >= weekStart).length;
}
