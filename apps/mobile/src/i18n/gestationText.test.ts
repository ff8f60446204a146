import { buildPregnancy, TODAY } from '../../test/builders';
import { getGestation } from '../domain/gestation';
import { formatClinicalAge, formatCountdown, formatWeekAndDay } from './gestationText';

function getGestationOnDay(gestationalDay: number) {
  return getGestation(buildPregnancy(gestationalDay).dueDate, TODAY);
}

test.each([
  [186, 'Week 27, day 4'],
  [293, 'Week 42, day 6'],
  [294, 'Week 42'],
])('the headline of day %i is "%s"', (day, expectedText) => {
  expect(formatWeekAndDay(getGestationOnDay(day))).toBe(expectedText);
});

test.each([
  [8, '1 week + 1 day pregnant'],
  [186, '26 weeks + 4 days pregnant'],
  [296, '42 weeks + 2 days pregnant'],
])('the clinical age of day %i is "%s"', (day, expectedText) => {
  expect(formatClinicalAge(getGestationOnDay(day))).toBe(expectedText);
});

test.each([
  [143, '137 days left'],
  [279, '1 day left'],
  [280, 'Due today'],
  [281, 'Overdue by 1 day'],
  [296, 'Overdue by 16 days'],
])('the countdown of day %i is "%s"', (day, expectedText) => {
  expect(formatCountdown(getGestationOnDay(day))).toBe(expectedText);
});
