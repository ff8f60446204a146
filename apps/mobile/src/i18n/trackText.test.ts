import { TODAY } from '../../test/builders';
import { getScale } from '../domain/measurements';
import {
  formatChangeValue,
  formatContractionDuration,
  formatDuration,
  formatGainRange,
  formatRelativeDate,
  formatRoundedDuration,
} from './trackText';

it.each([
  [0, '0 s', '0 s'],
  [58_900, '58 s', '58 s'],
  [400_000, '6 min 40 s', '7 min'],
  [3_590_000, '59 min 50 s', '1 h'],
  [3_910_000, '1 h 5 min', '1 h 5 min'],
])('formats %i ms as "%s", and rounded as "%s"', (durationMs, expectedText, expectedRounded) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
  expect(formatRoundedDuration(durationMs)).toBe(expectedRounded);
});

it.each([
  [61_600, '62 s'],
  [120_000, '120 s'],
  [36_000_000, '10 h'],
])('formats a contraction of %i ms as "%s"', (durationMs, expectedText) => {
  expect(formatContractionDuration(durationMs)).toBe(expectedText);
});

it.each([
  [TODAY, 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2026-12-28', '28 December'],
  ['2026-01-10', '10 Jan 2026'],
])('formats the date %s as "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expectedText);
});

it.each([
  [0.6, '+0.6'],
  [-1.2, '−1.2'],
  [-0.01, '0'],
])('formats a change of %d kg as "%s"', (changeKg, expectedText) => {
  expect(formatChangeValue(changeKg, getScale('weight', 'metric'))).toBe(expectedText);
});

it('formats the gain range in whole pounds for stones', () => {
  const range = { minimumKg: 11.5, maximumKg: 16 };
  expect(formatGainRange(range, getScale('weight', 'stones'))).toBe('25–35 lb');
});
