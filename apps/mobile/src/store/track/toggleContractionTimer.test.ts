import { buildPregnancy, NOW } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { startStore } from '../../../test/startStore';
import { toTimestamp } from '../../domain/calendarDate';
import { toggleContractionTimer } from './toggleContractionTimer';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function recordTaps(offsetsMs: number[]) {
  const { store } = await startStore(createFakeServices({ pregnancies: [buildPregnancy(275)] }));
  for (const offsetMs of offsetsMs) {
    jest.setSystemTime(NOW.getTime() + offsetMs);
    store.dispatch(toggleContractionTimer());
  }
  return store.getState().contractions;
}

it('keeps timing after a double tap on Start', async () => {
  expect(await recordTaps([0, 499])).toMatchObject([{ endedAt: null }]);
});

it('starts no new contraction after a double tap on Stop', async () => {
  expect(await recordTaps([0, 40_000, 40_499])).toMatchObject([
    { endedAt: toTimestamp(NOW.getTime() + 40_000) },
  ]);
});

it('stops on a tap exactly 500 ms after the start', async () => {
  expect(await recordTaps([0, 500])).toMatchObject([{ endedAt: toTimestamp(NOW.getTime() + 500) }]);
});
