import { buildPregnancy, NOW } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { startStore } from '../../../test/startStore';
import { buildKickSession, buildRunningKickSession } from '../../../test/trackBuilders';
import { toTimestamp } from '../../domain/calendarDate';
import type { KickSession } from '../../domain/kickSession';
import { HOUR_MS } from '../../domain/timeSpan';
import { saveStoredData } from '../persistence/storageThunks';
import { endPregnancy, pregnancyStarted } from '../pregnanciesSlice';
import {
  enforceKickDeadline,
  finishKickSession,
  recordKick,
  startKickSession,
  undoLastKick,
} from './kickThunks';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function startWithSession(runningKickSession: KickSession, kickSessions: KickSession[] = []) {
  const services = createFakeServices({
    pregnancies: [buildPregnancy(206)],
    runningKickSession,
    kickSessions,
  });
  return { services, ...(await startStore(services)) };
}

it('starts no second session while one is running', async () => {
  const session = buildRunningKickSession(5, 4);
  const { store } = await startWithSession(session);
  store.dispatch(startKickSession());
  expect(store.getState().runningKickSession).toEqual(session);
});

it('writes only the running session, under 2 KB, for a kick', async () => {
  const { store, services } = await startWithSession(buildRunningKickSession(5, 8), [
    buildKickSession(600),
  ]);
  services.storage.writes = [];
  store.dispatch(recordKick());
  await store.dispatch(saveStoredData());
  expect(services.storage.writes.flatMap(Object.keys)).toEqual(['tenmoons.runningKickSession']);
  expect(JSON.stringify(services.storage.writes).length).toBeLessThan(2_000);
});

it('moves the session to the history in one write at the tenth kick', async () => {
  const { store, services } = await startWithSession(buildRunningKickSession(5, 9));
  services.storage.writes = [];
  store.dispatch(recordKick());
  await store.dispatch(saveStoredData());
  expect(services.storage.writes).toHaveLength(1);
  expect(services.storage.getStored('runningKickSession')).toBeNull();
  expect(services.storage.getStored('kickSessions')).toMatchObject([{ count: 10, status: 'done' }]);
});

it('reopens the session when the tenth kick is undone', async () => {
  const session = buildRunningKickSession(5, 9);
  const { store } = await startWithSession(session);
  store.dispatch(undoLastKick(store.dispatch(recordKick())!));
  expect(store.getState()).toMatchObject({ runningKickSession: session, kickSessions: [] });
});

it.each([enforceKickDeadline, recordKick, finishKickSession])(
  '%p closes a session found after 3 hours at start + 2 hours, with advice',
  async (createThunk) => {
    const { store } = await startWithSession(buildRunningKickSession(180, 9));
    store.dispatch(createThunk());
    expect(store.getState()).toMatchObject({
      runningKickSession: null,
      kickSessions: [{ count: 9, endedAt: toTimestamp(NOW.getTime() - HOUR_MS) }],
      kickAdvice: { kickCount: 9 },
    });
  },
);

it.each([
  [2 * HOUR_MS - 1, null],
  [2 * HOUR_MS, { kickCount: 4 }],
])('%i ms after the start, the advice is %j', async (elapsedMs, expectedAdvice) => {
  const { store } = await startWithSession(buildRunningKickSession(0, 4));
  jest.setSystemTime(NOW.getTime() + elapsedMs);
  store.dispatch(enforceKickDeadline());
  expect(store.getState().kickAdvice).toEqual(expectedAdvice);
});

it('still times out 2 hours after the clock is set back a day', async () => {
  const { store } = await startWithSession(buildRunningKickSession(-24 * 60, 4));
  store.dispatch(enforceKickDeadline());
  jest.setSystemTime(NOW.getTime() + 2 * HOUR_MS);
  store.dispatch(enforceKickDeadline());
  expect(store.getState().kickAdvice).toEqual({ kickCount: 4 });
});

it('discards unacknowledged advice when the pregnancy ends', async () => {
  const { store } = await startWithSession(buildRunningKickSession(180, 4));
  store.dispatch(enforceKickDeadline());
  store.dispatch(endPregnancy('birth'));
  expect(store.getState().kickAdvice).toBeNull();
});

it('carries no advice into a new pregnancy', async () => {
  const { store } = await startWithSession(buildRunningKickSession(180, 4));
  store.dispatch(enforceKickDeadline());
  store.dispatch(pregnancyStarted(buildPregnancy(40)));
  expect(store.getState().kickAdvice).toBeNull();
});
