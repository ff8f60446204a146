import { z } from 'zod';

import { timestampSchema, toTimestamp } from './calendarDate';

const RETRY_DELAYS_MS = [1, 5, 15].map((minutes) => minutes * 60_000);
const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);

export const retryStateSchema = z.object({
  /** The number of retries scheduled so far. */
  retries: z.number().int().nonnegative(),
  /** Null when the next attempt can start at once. */
  nextAttemptAt: timestampSchema.nullable(),
});
export type RetryState = z.infer<typeof retryStateSchema>;

export const INITIAL_RETRY_STATE: RetryState = { retries: 0, nextAttemptAt: null };

/** Returns the state after an attempt that failed at `failedAtMs`, or null if no retry is left. */
export function scheduleRetry({ retries }: RetryState, failedAtMs: number): RetryState | null {
  const delayMs = RETRY_DELAYS_MS[retries];
  return delayMs === undefined
    ? null
    : { retries: retries + 1, nextAttemptAt: toTimestamp(failedAtMs + delayMs) };
}

/** Returns 0 when the attempt is due. A delay above the maximum means the clock was set back. */
export function getRemainingDelayMs({ nextAttemptAt }: RetryState, nowMs: number): number {
  const delayMs = nextAttemptAt === null ? 0 : Date.parse(nextAttemptAt) - nowMs;
  return delayMs > MAX_RETRY_DELAY_MS ? 0 : Math.max(0, delayMs);
}
