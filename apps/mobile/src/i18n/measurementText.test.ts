import { getScale } from '../domain/measurements';
import { formatMeasurementError } from './measurementText';

test.each([
  ['weight', 'metric', '30 kg to 250 kg'],
  ['weight', 'pounds', '66.2 lb to 551.1 lb'],
  ['weight', 'stones', '4 st 10.2 lb to 39 st 5.1 lb'],
  ['height', 'metric', '100 cm to 230 cm'],
  ['height', 'pounds', '3 ft 3.4 in to 7 ft 6.5 in'],
] as const)('the %s error in %s names the range %s', (quantity, unitSystem, expectedRange) => {
  expect(formatMeasurementError('outOfRange', getScale(quantity, unitSystem))).toContain(
    expectedRange,
  );
});
