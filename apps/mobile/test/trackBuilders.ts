import { addCalendarDays, toTimestamp } from '../src/domain/calendarDate';
import type { Contraction } from '../src/domain/contraction';
import type { KickSession } from '../src/domain/kickSession';
import { MINUTE_MS, SECOND_MS } from '../src/domain/timeSpan';
import type { WeightEntry } from '../src/domain/weightEntry';
import { NOW, TODAY } from './builders';

/** Returns a session that started `minutesAgo` before `NOW`, with a kick every 2 seconds. */
export function buildRunningKickSession(minutesAgo: number, count: number): KickSession {
  const startTime = NOW.getTime() - minutesAgo * MINUTE_MS;
  return {
    id: `kick-session-${minutesAgo}`,
    startedAt: toTimestamp(startTime),
    endedAt: null,
    kickTimes: Array.from({ length: count }, (_, index) =>
      toTimestamp(startTime + (index + 1) * 2 * SECOND_MS),
    ),
    count,
    status: 'running',
  };
}

/** Returns a session of 10 kicks that started `minutesAgo` before `NOW` and took 18 minutes. */
export function buildKickSession(minutesAgo: number): KickSession {
  const endedAt = toTimestamp(NOW.getTime() - (minutesAgo - 18) * MINUTE_MS);
  return { ...buildRunningKickSession(minutesAgo, 10), endedAt, status: 'done' };
}

/** A null `durationSeconds` gives a running contraction. */
export function buildContraction(
  minutesAgo: number,
  durationSeconds: number | null = 50,
): Contraction {
  const startTime = NOW.getTime() - minutesAgo * MINUTE_MS;
  return {
    id: `contraction-${minutesAgo}`,
    startedAt: toTimestamp(startTime),
    endedAt: durationSeconds === null ? null : toTimestamp(startTime + durationSeconds * SECOND_MS),
  };
}

export function buildWeightEntry(daysAgo: number, weightKg: number): WeightEntry {
  return { id: `weight-${daysAgo}`, date: addCalendarDays(TODAY, -daysAgo), weightKg };
}
