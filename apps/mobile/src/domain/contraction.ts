import { z } from 'zod';

import { timestampSchema, toTimestamp } from './calendarDate';
import { DAYS_PER_WEEK } from './gestation';
import { getDurationMs, HOUR_MS, MINUTE_MS } from './timeSpan';

// Every list of contractions in this module is ordered newest first.

/** Gestational day 37+0. Labour before it is preterm. */
export const TERM_START_DAY = 37 * DAYS_PER_WEEK;
export const LONG_CONTRACTION_MS = 2 * MINUTE_MS;

const PATTERN_CONTRACTION_COUNT = 3;
const TERM_CALL_INTERVAL_MS = 5 * MINUTE_MS;
const PRETERM_CALL_INTERVAL_MS = 10 * MINUTE_MS;
const PRETERM_CALL_HOURLY_COUNT = 4;
const HIGH_FREQUENCY_COUNT = 6;
const HIGH_FREQUENCY_WINDOW_MS = 10 * MINUTE_MS;
/** How far a caller's periodically refreshed time can lag behind the device clock. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;
const TOGGLE_DEBOUNCE_MS = 500;

export const contractionSchema = z.object({
  id: z.string(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
});
export type Contraction = z.infer<typeof contractionSchema>;

export type CallReason = 'preterm' | 'longContraction' | 'highFrequency' | 'shortInterval';

export interface ContractionSummary {
  count: number;
  averageDurationMs: number | null;
  averageIntervalMs: number | null;
}

export function isRunning(contraction: Contraction): boolean {
  return contraction.endedAt === null;
}

export function filterEnded(contractions: readonly Contraction[]): Contraction[] {
  return contractions.filter((contraction) => !isRunning(contraction));
}

/** True when `tapTime` is so close to the start or end of `contraction` that it is a double tap. */
export function isDoubleTap({ startedAt, endedAt }: Contraction, tapTime: number): boolean {
  return Math.abs(tapTime - Date.parse(endedAt ?? startedAt)) < TOGGLE_DEBOUNCE_MS;
}

/** Returns the time from start to start, or null when over an hour separates the two. */
export function getIntervalMs(contraction: Contraction, previous?: Contraction): number | null {
  const intervalMs = previous ? getAverageIntervalMs([contraction, previous]) : null;
  return intervalMs !== null && intervalMs <= HOUR_MS ? intervalMs : null;
}

/**
 * Returns the contractions that were under way at any time in the hour before `time`. It excludes
 * those that a corrected device clock has left in the future, which would hide newer ones.
 */
export function filterLastHour(contractions: readonly Contraction[], time: number): Contraction[] {
  const windowStart = toTimestamp(time - HOUR_MS);
  const windowEnd = toTimestamp(time + CLOCK_TOLERANCE_MS);
  return contractions.filter(
    ({ startedAt, endedAt }) =>
      endedAt === null || (endedAt >= windowStart && startedAt <= windowEnd),
  );
}

export function summarizeLastHour(
  contractions: readonly Contraction[],
  currentTime: number,
): ContractionSummary {
  const recentContractions = filterLastHour(contractions, currentTime);
  const durations = filterEnded(recentContractions).map(getDurationMs);
  const totalDurationMs = durations.reduce((total, duration) => total + duration, 0);
  return {
    count: recentContractions.length,
    averageDurationMs: durations.length > 0 ? totalDurationMs / durations.length : null,
    averageIntervalMs: getAverageIntervalMs(recentContractions),
  };
}

/**
 * Returns why the user must call now. Null means that no rule matched, not that labour has not
 * begun. The rules apply to the hour before the latest contraction, so that the advice holds while
 * the user rests, and lapses an hour after that contraction.
 */
export function findCallReason(
  contractions: readonly Contraction[],
  gestationalDays: number,
  currentTime: number,
): CallReason | null {
  const [latest] = filterLastHour(contractions, currentTime);
  if (!latest) {
    return null;
  }
  const series = filterLastHour(contractions, Date.parse(latest.startedAt));
  const hasPretermPattern =
    hasIntervalAtMost(series, PRETERM_CALL_INTERVAL_MS) ||
    series.length >= PRETERM_CALL_HOURLY_COUNT;
  if (gestationalDays < TERM_START_DAY && hasPretermPattern) {
    return 'preterm';
  }
  if (series.some((contraction) => isLongContraction(contraction, currentTime))) {
    return 'longContraction';
  }
  if (hasHighFrequency(series)) {
    return 'highFrequency';
  }
  return hasIntervalAtMost(series, TERM_CALL_INTERVAL_MS) ? 'shortInterval' : null;
}

function isLongContraction({ startedAt, endedAt }: Contraction, currentTime: number): boolean {
  const durationMs = getDurationMs({ startedAt, endedAt: endedAt ?? toTimestamp(currentTime) });
  return durationMs > LONG_CONTRACTION_MS;
}

/** True when any 6 of `contractions` started within 10 minutes. */
function hasHighFrequency(contractions: readonly Contraction[]): boolean {
  return contractions.some((newest, index) => {
    const oldest = contractions[index + HIGH_FREQUENCY_COUNT - 1];
    return (
      oldest !== undefined &&
      Date.parse(newest.startedAt) - Date.parse(oldest.startedAt) <= HIGH_FREQUENCY_WINDOW_MS
    );
  });
}

function hasIntervalAtMost(contractions: readonly Contraction[], limitMs: number): boolean {
  const pattern = contractions.slice(0, PATTERN_CONTRACTION_COUNT);
  const intervalMs = getAverageIntervalMs(pattern);
  return (
    pattern.length === PATTERN_CONTRACTION_COUNT && intervalMs !== null && intervalMs <= limitMs
  );
}

function getAverageIntervalMs(contractions: readonly Contraction[]): number | null {
  const [newest, ...earlier] = contractions;
  const oldest = earlier.at(-1);
  return newest && oldest
    ? (Date.parse(newest.startedAt) - Date.parse(oldest.startedAt)) / earlier.length
    : null;
}
