import fc from 'fast-check';

import { addCalendarDays } from './calendarDate';
import { getDueDate, getGestation, getWeekDateRange } from './gestation';

const LMP_DATE = '2026-08-20';
const DUE_DATE = '2027-05-27';

function getGestationOnDay(gestationalDay: number) {
  return getGestation(DUE_DATE, addCalendarDays(LMP_DATE, gestationalDay));
}

test('the due date is 280 days after the last period', () => {
  expect(getDueDate(LMP_DATE)).toBe(DUE_DATE);
});

test('the week in progress is one more than the completed weeks', () => {
  expect(getGestationOnDay(186)).toMatchObject({ week: 27, day: 4, completedWeeks: 26 });
});

test('a due date over 280 days ahead gives week 1, day 0 and the true days remaining', () => {
  expect(getGestationOnDay(-20)).toMatchObject({
    week: 1,
    day: 0,
    progress: 0,
    daysRemaining: 300,
  });
});

test('the week stops at 42 while the clinical age keeps rising', () => {
  expect(getGestationOnDay(302)).toMatchObject({ week: 42, completedWeeks: 43, day: 1 });
});

test.each([
  [279, 'beforeDueDate'],
  [280, 'dueToday'],
  [281, 'overdue'],
  [293, 'overdue'],
  [294, 'postTerm'],
])('day %i is in phase %s', (day, phase) => {
  expect(getGestationOnDay(day).phase).toBe(phase);
});

test.each([
  [97, 'first'],
  [98, 'second'],
  [195, 'second'],
  [196, 'third'],
  [290, 'third'],
])('day %i is in the %s trimester', (day, trimester) => {
  expect(getGestationOnDay(day).trimester).toBe(trimester);
});

test.each([
  [0, 1],
  [27, 1],
  [28, 2],
  [279, 10],
  [300, 10],
])('day %i is in moon %i', (day, moon) => {
  expect(getGestationOnDay(day).moon).toBe(moon);
});

test('the date range of a week contains exactly the dates in that week', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 293 }), (gestationalDay) => {
      const { week, day } = getGestationOnDay(gestationalDay);
      const date = addCalendarDays(LMP_DATE, gestationalDay);

      expect(getWeekDateRange(DUE_DATE, week)).toEqual({
        startDate: addCalendarDays(date, -day),
        endDate: addCalendarDays(date, 6 - day),
      });
    }),
    { seed: 1 },
  );
});
