import { TODAY } from '../../test/builders';
import { addCalendarDays } from './calendarDate';
import { toPregnancyDates, validatePregnancyDate } from './pregnancyDates';

test.each([
  ['lmp', 1, 'lmpInFuture'],
  ['lmp', 0, null],
  ['lmp', -300, null],
  ['lmp', -301, 'lmpTooEarly'],
  ['due', -1, 'dueInPast'],
  ['due', 0, null],
  ['due', 300, null],
  ['due', 301, 'dueTooLate'],
] as const)('a date of kind %s, %i days from today, gives %s', (kind, offset, expectedError) => {
  expect(validatePregnancyDate(kind, addCalendarDays(TODAY, offset), TODAY)).toBe(expectedError);
});

test('an entered due date clears the last-period date', () => {
  expect(toPregnancyDates('due', '2027-05-27')).toEqual({ lmpDate: null, dueDate: '2027-05-27' });
});
