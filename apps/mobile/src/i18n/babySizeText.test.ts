import { formatBabyLength, formatBabyWeight } from './babySizeText';

test.each([
  [360, 'metric', '360 g'],
  [1450, 'metric', '1.45 kg'],
  [360, 'pounds', '13 oz'],
  [1450, 'stones', '3 lb 3 oz'],
  [3630, 'pounds', '8 lb'],
] as const)('%i g in %s is "%s"', (weightG, unitSystem, expectedText) => {
  expect(formatBabyWeight(weightG, unitSystem)).toBe(expectedText);
});

test('a length is given in inches outside the metric system', () => {
  expect(formatBabyLength(26, 'stones')).toBe('10.2 in');
});
