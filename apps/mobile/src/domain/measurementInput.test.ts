import fc from 'fast-check';

import { parseMeasurement, toMeasurementInput } from './measurementInput';
import { getDisplayRange, getScale, QUANTITIES, UNIT_SYSTEMS } from './measurements';

const KILOGRAMS = getScale('weight', 'metric');
const POUNDS = getScale('weight', 'pounds');
const STONES = getScale('weight', 'stones');
const FEET = getScale('height', 'pounds');

test.each(['68.5', '68,5', ' 68.5 ', '068.50'])('"%s" is 68.5 kg', (value) => {
  expect(parseMeasurement({ major: '', value }, KILOGRAMS).metricValue).toBe(68.5);
});

test.each(['68,5,1', '68abc', '-68', '6e1', '.', '29.9', '250.1'])('"%s" is refused', (value) => {
  expect(parseMeasurement({ major: '', value }, KILOGRAMS).error).toBe('outOfRange');
});

test('blank input is no value and no error', () => {
  expect(parseMeasurement({ major: '', value: ' ' }, STONES)).toEqual({
    metricValue: null,
    error: null,
  });
});

test('blank inches count as zero', () => {
  expect(parseMeasurement({ major: '5', value: '' }, FEET).metricValue).toBeCloseTo(152.4);
});

test.each([
  { major: '5.5', value: '' },
  { major: '5', value: '12' },
])('$major ft "$value" in is refused as ambiguous', (input) => {
  expect(parseMeasurement(input, FEET).error).toBe('invalidParts');
});

test('a weight in pounds reads back as it was typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 6_700, max: 55_000 }), (hundredths) => {
      const input = { major: '', value: String(hundredths / 100) };

      expect(toMeasurementInput(parseMeasurement(input, POUNDS).metricValue, POUNDS)).toEqual(
        input,
      );
    }),
    { seed: 1, examples: [[15_100]] },
  );
});

test('a weight in stones reads back as it was typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 5, max: 38 }), fc.nat(139), (stones, tenths) => {
      const input = { major: String(stones), value: String(tenths / 10) };

      expect(toMeasurementInput(parseMeasurement(input, STONES).metricValue, STONES)).toEqual(
        input,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a converted weight that rounds up to a whole stone carries over', () => {
  expect(toMeasurementInput(63.49, STONES)).toEqual({ major: '10', value: '0' });
});

test.each(
  QUANTITIES.flatMap((quantity) => UNIT_SYSTEMS.map((units) => [quantity, units] as const)),
)('the limits that the %s error names in %s are accepted', (quantity, unitSystem) => {
  const scale = getScale(quantity, unitSystem);
  const errors = getDisplayRange(scale).map(
    (limit) => parseMeasurement(toMeasurementInput(limit, scale), scale).error,
  );

  expect(errors).toEqual([null, null]);
});
