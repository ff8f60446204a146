import { buildPregnancy, TODAY } from '../../test/builders';
import { findPregnancyForDate, findPregnancyWeek } from './pregnancy';

const first = buildPregnancy(0, {
  id: 'first',
  lmpDate: '2025-01-01',
  dueDate: '2025-10-08',
  pregnancyStatus: 'ended',
  endReason: 'birth',
  endedOn: '2025-10-10',
});
const second = buildPregnancy(0, { id: 'second', lmpDate: '2026-08-20', dueDate: '2027-05-27' });

test.each([
  ['2024-12-31', undefined],
  ['2025-01-01', 'first'],
  ['2026-08-19', 'first'],
  ['2026-08-20', 'second'],
])('a record dated %s belongs to pregnancy %s', (date, expectedId) => {
  expect(findPregnancyForDate([first, second], date)?.id).toBe(expectedId);
});

test('a pregnancy due in over 280 days owns the records made since its creation', () => {
  const pregnancy = buildPregnancy(-15);

  expect(findPregnancyForDate([pregnancy], TODAY)).toBe(pregnancy);
});

test('a date inside a pregnancy has its week', () => {
  expect(findPregnancyWeek([first, second], TODAY)).toEqual({ pregnancy: second, week: 21 });
});

test('a date after the end of a pregnancy has no week', () => {
  expect(findPregnancyWeek([first, second], '2025-10-11')).toBeNull();
});

test('a date past day 300 has no week', () => {
  expect(findPregnancyWeek([second], '2027-06-17')).toBeNull();
});
