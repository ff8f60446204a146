import type { Timestamp } from './calendarDate';

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export interface TimeSpan {
  startedAt: Timestamp;
  /** Null while the timer is running. */
  endedAt: Timestamp | null;
}

/** Returns 0 for a running span, and for one during which the device clock was set back. */
export function getDurationMs({ startedAt, endedAt }: TimeSpan): number {
  return endedAt === null ? 0 : Math.max(0, Date.parse(endedAt) - Date.parse(startedAt));
}
