import { NOW } from '../../test/builders';
import { buildContraction } from '../../test/trackBuilders';
import { findCallReason, getIntervalMs, summarizeLastHour } from './contraction';
import { MINUTE_MS } from './timeSpan';

const CURRENT_TIME = NOW.getTime();
const FIRST_TERM_DAY = 259;
const LAST_PRETERM_DAY = 258;

function buildSeries(minutesAgo: number[]) {
  return minutesAgo.map((minutes) => buildContraction(minutes));
}

describe('findCallReason', () => {
  it.each([
    ['no contractions', [], null],
    ['two that are 2 minutes apart', [1, 3], null],
    ['three that average exactly 5 minutes apart', [1, 5, 11], 'shortInterval'],
    ['three that average just over 5 minutes apart', [1, 5, 11.1], null],
    ['a last three that are close after wider ones', [1, 5, 9, 30, 50], 'shortInterval'],
    ['four that are 10 minutes apart', [1, 11, 21, 31], null],
    ['six in exactly 10 minutes', [1, 3, 5, 7, 9, 11], 'highFrequency'],
    ['six in just over 10 minutes', [1, 3, 5, 7, 9, 11.1], 'shortInterval'],
    ['six in 10 minutes, then a longer gap', [1, 15, 17, 19, 21, 23, 25], 'highFrequency'],
    ['a close series, after the clock was set back a day', [-1440, 1, 5, 9], 'shortInterval'],
    ['a close series that ended 59 minutes ago', [59, 63, 67], 'shortInterval'],
    ['a close series that ended over an hour ago', [62, 66, 70], null],
  ])('at 37+0, with %s', (_description, minutesAgo, expectedReason) => {
    expect(findCallReason(buildSeries(minutesAgo), FIRST_TERM_DAY, CURRENT_TIME)).toBe(
      expectedReason,
    );
  });

  it.each([
    ['three that average exactly 10 minutes apart', [1, 11, 21], 'preterm'],
    ['three that average just over 10 minutes apart', [1, 11, 21.1], null],
    ['four in an hour', [1, 20, 40, 60], 'preterm'],
    ['four in an hour, then 20 minutes of rest', [20, 39, 58, 77], 'preterm'],
    ['four in more than an hour', [1, 22, 43, 64], null],
  ])('at 36+6, with %s', (_description, minutesAgo, expectedReason) => {
    expect(findCallReason(buildSeries(minutesAgo), LAST_PRETERM_DAY, CURRENT_TIME)).toBe(
      expectedReason,
    );
  });

  it.each([
    ['lasted exactly 2 minutes', buildContraction(5, 120), null],
    ['lasted over 2 minutes', buildContraction(5, 121), 'longContraction'],
    ['is still running after over 2 minutes', buildContraction(2.1, null), 'longContraction'],
  ])('when one %s', (_description, contraction, expectedReason) => {
    expect(findCallReason([contraction], FIRST_TERM_DAY, CURRENT_TIME)).toBe(expectedReason);
  });
});

describe('summarizeLastHour', () => {
  it('averages only the last hour, and leaves a running contraction out of the duration', () => {
    const contractions = [
      buildContraction(0.5, null),
      buildContraction(6.5, 60),
      buildContraction(14.5, 40),
      buildContraction(90, 10),
    ];
    expect(summarizeLastHour(contractions, CURRENT_TIME)).toEqual({
      count: 3,
      averageDurationMs: 50_000,
      averageIntervalMs: 7 * MINUTE_MS,
    });
  });

  it('leaves out a contraction that is in the future after the clock was set back', () => {
    expect(summarizeLastHour(buildSeries([-1440, 5]), CURRENT_TIME).count).toBe(1);
  });

  it('has no averages without contractions', () => {
    expect(summarizeLastHour([], CURRENT_TIME)).toEqual({
      count: 0,
      averageDurationMs: null,
      averageIntervalMs: null,
    });
  });
});

describe('getIntervalMs', () => {
  it('measures from start to start', () => {
    expect(getIntervalMs(buildContraction(2, 30), buildContraction(9, 90))).toBe(7 * MINUTE_MS);
  });

  it('returns null after a gap of over an hour', () => {
    expect(getIntervalMs(buildContraction(2), buildContraction(63))).toBeNull();
  });
});
