import { buildPreferences, buildPregnancy, NOW } from '../../../test/builders';
import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { startStore } from '../../../test/startStore';
import { preferencesChanged } from '../preferencesSlice';
import {
  acknowledgeCorruption,
  deleteStoredRecords,
  loadStoredData,
  saveStoredData,
} from './storageThunks';

const WRITE_RETRY_DELAY_MS = 5_000;
const PREFERENCES_KEY = 'tenmoons.preferences';
const pregnancy = buildPregnancy(143);
const switchToStones = preferencesChanged({ unitSystem: 'stones' });

let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  services = createFakeServices({
    pregnancies: [pregnancy],
    preferences: buildPreferences({ unitSystem: 'pounds' }),
  });
});

test('launch reads storage in one batch', async () => {
  await startStore(services);

  expect(services.storage.reads).toHaveLength(1);
});

test('a change is there at the next launch', async () => {
  const firstLaunch = await startStore(services);
  firstLaunch.store.dispatch(switchToStones);
  await jest.advanceTimersByTimeAsync(0);
  firstLaunch.stop();

  const { store } = await startStore(services);

  expect(store.getState().preferences.unitSystem).toBe('stones');
});

test('a change writes only its own collection', async () => {
  const { store } = await startStore(services);
  services.storage.writes = [];

  store.dispatch(switchToStones);
  await store.dispatch(saveStoredData());

  expect(services.storage.writes.map(Object.keys)).toEqual([[PREFERENCES_KEY]]);
});

describe.each([
  ['truncated JSON', '{"version":1,"data":{"unitSy'],
  ['a value of the wrong shape', '{"version":1,"data":{"unitSystem":"cubits"}}'],
  ['an unknown version', JSON.stringify({ version: 99, data: buildPreferences() })],
])('with %s in one collection', (_description, corruptText) => {
  beforeEach(() => services.storage.values.set(PREFERENCES_KEY, corruptText));

  test('the other collections load', async () => {
    const { store } = await startStore(services);

    expect(store.getState().pregnancies).toEqual([pregnancy]);
  });

  test('the value is copied before its key is used again', async () => {
    await startStore(services);

    expect(services.storage.values.get(`${PREFERENCES_KEY}.corrupt`)).toBe(corruptText);
  });

  test('the collection is reported', async () => {
    const { store } = await startStore(services);

    expect(store.getState().storageStatus.corruptNames).toEqual(['preferences']);
  });
});

describe('with a corrupt collection', () => {
  beforeEach(() => services.storage.values.set(PREFERENCES_KEY, '{'));

  test('an acknowledged report does not return at the next launch', async () => {
    const firstLaunch = await startStore(services);
    await firstLaunch.store.dispatch(acknowledgeCorruption());
    firstLaunch.stop();

    const { store } = await startStore(services);

    expect(store.getState().storageStatus.corruptNames).toEqual([]);
  });

  test('a value that could not be copied is not overwritten', async () => {
    services.storage.isFull = true;
    const { store } = await startStore(services);
    services.storage.isFull = false;

    store.dispatch(switchToStones);
    await store.dispatch(saveStoredData());

    expect(services.storage.values.get(PREFERENCES_KEY)).toBe('{');
  });

  test('the copy of an earlier corruption is kept', async () => {
    services.storage.values.set(`${PREFERENCES_KEY}.corrupt`, 'earlier');

    await startStore(services);

    expect(services.storage.values.get(`${PREFERENCES_KEY}.corrupt`)).toBe('earlier\n{');
  });

  test('deleting all data removes the copy', async () => {
    const { store } = await startStore(services);

    await store.dispatch(deleteStoredRecords());

    expect(services.storage.values.has(`${PREFERENCES_KEY}.corrupt`)).toBe(false);
  });
});

describe('when reading one collection throws', () => {
  beforeEach(() => services.storage.unreadableKeys.add(PREFERENCES_KEY));

  test('the other collections load', async () => {
    const { store } = await startStore(services);

    expect(store.getState().pregnancies).toEqual([pregnancy]);
  });

  test('the unread value is not overwritten', async () => {
    const { store } = await startStore(services);

    store.dispatch(switchToStones);
    await store.dispatch(saveStoredData());

    expect(services.storage.getStored('preferences')?.unitSystem).toBe('pounds');
  });

  test('a retry loads it', async () => {
    const { store } = await startStore(services);
    services.storage.unreadableKeys.clear();

    await store.dispatch(loadStoredData());

    expect(store.getState().preferences.unitSystem).toBe('pounds');
  });

  test('deleting all data overwrites it', async () => {
    const { store } = await startStore(services);

    await store.dispatch(deleteStoredRecords());

    expect(services.storage.getStored('preferences')).toEqual(buildPreferences());
  });
});

describe('when a write fails', () => {
  async function startWithFailedWrite() {
    const { store } = await startStore(services);
    services.storage.isFull = true;
    store.dispatch(switchToStones);
    await jest.advanceTimersByTimeAsync(0);
    return store;
  }

  test('the failure is reported', async () => {
    const store = await startWithFailedWrite();

    expect(store.getState().storageStatus.hasWriteError).toBe(true);
  });

  test('the write is retried without a further change', async () => {
    await startWithFailedWrite();
    services.storage.isFull = false;

    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(services.storage.getStored('preferences')?.unitSystem).toBe('stones');
  });

  test('deleting all data discards the pending write', async () => {
    const store = await startWithFailedWrite();
    services.storage.isFull = false;

    await store.dispatch(deleteStoredRecords());
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(services.storage.getStored('preferences')?.unitSystem).toBe('metric');
  });
});
