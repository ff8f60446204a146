import { z } from 'zod';

import { timestampSchema, toTimestamp } from './calendarDate';
import { DAYS_PER_WEEK } from './gestation';
import { HOUR_MS, SECOND_MS } from './timeSpan';

export const TARGET_KICK_COUNT = 10;
/** Gestational day 28+0. Counts are unreliable before it. */
export const RELIABLE_COUNT_START_DAY = 28 * DAYS_PER_WEEK;

const KICK_DEBOUNCE_MS = SECOND_MS;
const SESSION_TIMEOUT_MS = 2 * HOUR_MS;

export const kickSessionSchema = z.object({
  id: z.string(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  kickTimes: z.array(timestampSchema),
  count: z.int().nonnegative(),
  status: z.enum(['running', 'done']),
});
export type KickSession = z.infer<typeof kickSessionSchema>;

export function createKickSession(id: string, startTime: number): KickSession {
  const startedAt = toTimestamp(startTime);
  return { id, startedAt, endedAt: null, kickTimes: [], count: 0, status: 'running' };
}

/** Returns the epoch milliseconds at which a running `session` times out. */
export function getKickDeadline(session: KickSession): number {
  return Date.parse(session.startedAt) + SESSION_TIMEOUT_MS;
}

/** Returns `session` itself for a debounced kick, and a closed session for the tenth. */
export function addKick(session: KickSession, kickTime: number): KickSession {
  const lastKick = session.kickTimes.at(-1);
  // The absolute difference keeps kicks counting after the device clock is set back.
  if (lastKick !== undefined && Math.abs(kickTime - Date.parse(lastKick)) < KICK_DEBOUNCE_MS) {
    return session;
  }
  const kickTimes = [...session.kickTimes, toTimestamp(kickTime)];
  const updatedSession = { ...session, kickTimes, count: kickTimes.length };
  return hasReachedTarget(updatedSession)
    ? closeKickSession(updatedSession, kickTime)
    : updatedSession;
}

/** Returns a running session, also when the removed kick had closed `session`. */
export function removeLastKick(session: KickSession): KickSession {
  const kickTimes = session.kickTimes.slice(0, -1);
  return { ...session, kickTimes, count: kickTimes.length, endedAt: null, status: 'running' };
}

export function closeKickSession(session: KickSession, endTime: number): KickSession {
  return { ...session, endedAt: toTimestamp(endTime), status: 'done' };
}

export function hasReachedTarget(session: KickSession): boolean {
  return session.count >= TARGET_KICK_COUNT;
}
