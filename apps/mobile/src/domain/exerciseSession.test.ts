import { toTimestamp } from './calendarDate';
import { countFinishedThisWeek, getLastFinishedTimes, suggestRoutine } from './exerciseSession';

function buildSession(routineId: string, localTime: string, finished = true) {
  const startedAt = toTimestamp(new Date(localTime));
  return { id: localTime, routineId, startedAt, completedSteps: 3, finished };
}

const ROUTINES = [{ id: 'first' }, { id: 'second' }];

it('takes the latest finished session of a routine and ignores stopped ones', () => {
  const sessions = [
    buildSession('first', '2027-01-01T09:00'),
    buildSession('first', '2027-01-05T09:00'),
    buildSession('first', '2027-01-08T09:00', false),
  ];
  expect(getLastFinishedTimes(sessions)).toEqual({ first: sessions[1]!.startedAt });
});

it('suggests a routine that was never finished', () => {
  const finishTimes = getLastFinishedTimes([buildSession('first', '2027-01-01T09:00')]);
  expect(suggestRoutine(ROUTINES, finishTimes)?.id).toBe('second');
});

it('suggests the least recently finished routine once all are done', () => {
  const finishTimes = getLastFinishedTimes([
    buildSession('second', '2027-01-01T09:00'),
    buildSession('first', '2027-01-02T09:00'),
  ]);
  expect(suggestRoutine(ROUTINES, finishTimes)?.id).toBe('second');
});

it('counts the sessions finished since local midnight on Monday', () => {
  const sessions = [
    buildSession('first', '2027-01-03T23:59'),
    buildSession('first', '2027-01-04T00:00'),
    buildSession('first', '2027-01-09T09:00', false),
    buildSession('first', '2027-01-10T09:00'),
  ];
  expect(countFinishedThisWeek(sessions, '2027-01-10')).toBe(2);
});
