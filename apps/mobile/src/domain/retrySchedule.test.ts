import { getRemainingDelayMs } from './retrySchedule';

const RETRY = { retries: 1, nextAttemptAt: '2027-01-10T09:01:00.000Z' };

it.each([
  ['before its time', '2027-01-10T09:00:20.000Z', 40_000],
  ['after its time', '2027-01-10T09:05:00.000Z', 0],
  ['after the clock was set back a day', '2027-01-09T09:00:00.000Z', 0],
])('gives the delay of a retry %s', (_description, now, expectedMs) => {
  expect(getRemainingDelayMs(RETRY, Date.parse(now))).toBe(expectedMs);
});
