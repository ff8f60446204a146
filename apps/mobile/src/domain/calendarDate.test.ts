/** @jest-environment ./test/TimeZoneEnvironment.js */
import fc from 'fast-check';

import { formatDate } from '../i18n/dateText';
import { addCalendarDays, countDaysBetween, toCalendarDate } from './calendarDate';
import { getDueDate, getGestation } from './gestation';

declare function setTimeZone(timeZone: string): void;

const MS_PER_DAY = 86_400_000;

/** Santiago changes its clocks at midnight, and Lord Howe by half an hour. */
const TIME_ZONES = [
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Europe/Berlin',
  'Pacific/Auckland',
];

/** Days since 1970, from 2023 to 2032, which holds three leap years. */
const epochDay = fc.integer({ min: 19_400, max: 22_900 });

function toDate(day: number) {
  return new Date(day * MS_PER_DAY).toISOString().slice(0, 10);
}

test.each(['America/Los_Angeles', 'Pacific/Auckland'])('a date keeps its day in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(formatDate('2027-02-01', 'dayMonth')).toBe('1 February');
  expect(getDueDate('2027-02-01')).toBe('2027-11-08');
});

test('the current date comes from local time, not UTC', () => {
  setTimeZone('Pacific/Auckland');

  expect(toCalendarDate('2027-04-11T20:00:00Z')).toBe('2027-04-12');
});

test('the hour lost to daylight saving does not delay the week', () => {
  setTimeZone('Europe/Berlin');
  const today = toCalendarDate('2027-04-11T22:00:00Z');

  expect(getGestation(getDueDate('2027-02-01'), today)).toMatchObject({ week: 11, day: 0 });
});

describe.each(TIME_ZONES)('across leap years and clock changes in %s', (timeZone) => {
  const dayCount = fc.integer({ min: 0, max: 293 });
  beforeEach(() => setTimeZone(timeZone));

  test('adding days agrees with UTC arithmetic', () => {
    fc.assert(
      fc.property(epochDay, dayCount, (day, count) => {
        expect(addCalendarDays(toDate(day), count)).toBe(toDate(day + count));
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('counting days agrees with UTC arithmetic', () => {
    fc.assert(
      fc.property(epochDay, dayCount, (day, count) => {
        expect(countDaysBetween(toDate(day), toDate(day + count))).toBe(count);
      }),
      { seed: 2, numRuns: 300 },
    );
  });

  test('the week and day add up to the days since the last period', () => {
    fc.assert(
      fc.property(epochDay, dayCount, (lmpDay, count) => {
        const { week, day } = getGestation(getDueDate(toDate(lmpDay)), toDate(lmpDay + count));

        expect((week - 1) * 7 + day).toBe(count);
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});
