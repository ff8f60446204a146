import { NOW } from '../../test/builders';
import { buildRunningKickSession } from '../../test/trackBuilders';
import { addKick, createKickSession, removeLastKick } from './kickSession';

const START_TIME = NOW.getTime();

function countKicks(offsetsMs: number[]) {
  return offsetsMs.reduce(
    (session, offsetMs) => addKick(session, START_TIME + offsetMs),
    createKickSession('session', START_TIME),
  ).count;
}

describe('addKick', () => {
  it('ignores a kick 999 ms after the last one', () => {
    expect(countKicks([0, 999])).toBe(1);
  });

  it('counts a kick exactly 1,000 ms after the last one', () => {
    expect(countKicks([0, 1_000])).toBe(2);
  });

  it('debounces from the last counted kick, not from an ignored one', () => {
    expect(countKicks([0, 600, 1_200])).toBe(2);
  });

  it('counts a kick after the clock is set back', () => {
    expect(countKicks([0, -60_000])).toBe(2);
  });

  it('closes the session at the tenth kick', () => {
    expect(addKick(buildRunningKickSession(5, 9), START_TIME)).toMatchObject({
      count: 10,
      status: 'done',
      endedAt: NOW.toISOString(),
    });
  });
});

describe('removeLastKick', () => {
  it.each([3, 9])('reverses a kick added to a count of %i', (count) => {
    const session = buildRunningKickSession(5, count);
    expect(removeLastKick(addKick(session, START_TIME))).toEqual(session);
  });
});
