import { NOW } from '../../test/builders';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { startStore } from '../../test/startStore';
import { selectCurrentDate } from './currentDateSlice';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('the date changes at local midnight', async () => {
  const { store } = await startStore(createFakeServices());

  await jest.advanceTimersByTimeAsync(15 * HOUR_MS - 1);
  expect(selectCurrentDate(store.getState())).toBe('2027-01-10');

  await jest.advanceTimersByTimeAsync(1);
  expect(selectCurrentDate(store.getState())).toBe('2027-01-11');
});

test('the date keeps changing on later nights', async () => {
  const { store } = await startStore(createFakeServices());

  await jest.advanceTimersByTimeAsync(72 * HOUR_MS);

  expect(selectCurrentDate(store.getState())).toBe('2027-01-13');
});

test('the date catches up on foreground, although no timer fired', async () => {
  const services = createFakeServices();
  const { store } = await startStore(services);

  jest.setSystemTime(new Date('2027-01-18T07:00:00'));
  services.lifecycle.emit(true);

  expect(selectCurrentDate(store.getState())).toBe('2027-01-18');
});
