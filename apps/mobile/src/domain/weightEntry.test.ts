import { buildPregnancy, TODAY } from '../../test/builders';
import { addCalendarDays } from './calendarDate';
import { getScale, KG_PER_POUND } from './measurements';
import { stepWeight, validateWeightDate } from './weightEntry';

describe('validateWeightDate', () => {
  it.each([
    [1, 'inFuture'],
    [0, null],
    [-100, null],
    [-101, 'beforePregnancy'],
  ])('on day 100, for a date %i days from today, returns %s', (dayOffset, expectedError) => {
    const date = addCalendarDays(TODAY, dayOffset);
    expect(validateWeightDate(date, buildPregnancy(100), TODAY)).toBe(expectedError);
  });
});

describe('stepWeight', () => {
  it('steps by 0.1 kg', () => {
    expect(stepWeight(68, 1, getScale('weight', 'metric'))).toBeCloseTo(68.1);
  });

  it('steps by half a pound', () => {
    const weightKg = stepWeight(154 * KG_PER_POUND, -1, getScale('weight', 'stones'));
    expect(weightKg / KG_PER_POUND).toBeCloseTo(153.5);
  });

  it('stops at the end of the accepted range', () => {
    expect(stepWeight(250, 1, getScale('weight', 'metric'))).toBe(250);
  });
});
