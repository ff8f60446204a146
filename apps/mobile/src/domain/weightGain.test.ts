import { getBandPosition, getBandRange, getGainBand } from './weightGain';

const BAND = getGainBand({ prePregnancyWeightKg: 60, heightCm: 165 })!;

describe('getGainBand', () => {
  it.each([
    { weightKg: 73.9, heightCm: 200, minimumKg: 12.5, maximumKg: 18 },
    { weightKg: 74, heightCm: 200, minimumKg: 11.5, maximumKg: 16 },
    { weightKg: 68, heightCm: 165, minimumKg: 11.5, maximumKg: 16 },
    { weightKg: 64, heightCm: 160, minimumKg: 7, maximumKg: 11.5 },
    { weightKg: 119.9, heightCm: 200, minimumKg: 7, maximumKg: 11.5 },
    { weightKg: 120, heightCm: 200, minimumKg: 5, maximumKg: 9 },
  ])(
    'gives $minimumKg-$maximumKg kg for $weightKg kg and $heightCm cm',
    ({ weightKg, heightCm, ...expectedGain }) => {
      expect(getGainBand({ prePregnancyWeightKg: weightKg, heightCm })?.totalGain).toEqual(
        expectedGain,
      );
    },
  );

  it.each([
    { prePregnancyWeightKg: null, heightCm: 165 },
    { prePregnancyWeightKg: 60, heightCm: null },
  ])('returns null for %j', (measurements) => {
    expect(getGainBand(measurements)).toBeNull();
  });
});

describe('getBandRange', () => {
  it.each([
    [0, 60, 60],
    [45.5, 60.25, 61],
    [91, 60.5, 62],
    [185.5, 66, 69],
    [280, 71.5, 76],
    [300, 71.5, 76],
  ])('on day %d runs from %d to %d kg', (gestationalDay, minimumKg, maximumKg) => {
    expect(getBandRange(BAND, gestationalDay)).toEqual({ minimumKg, maximumKg });
  });
});

describe('getBandPosition', () => {
  it.each([
    [71.4, 'below'],
    [71.5, 'within'],
    [76, 'within'],
    [76.1, 'above'],
  ])('places %d kg on day 280 %s the band', (weightKg, expectedPosition) => {
    expect(getBandPosition(BAND, { gestationalDays: 280, weightKg })).toBe(expectedPosition);
  });
});
