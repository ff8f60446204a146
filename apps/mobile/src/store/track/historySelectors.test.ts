import { buildPregnancy, NOW, TODAY } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { startStore } from '../../../test/startStore';
import { buildKickSession, buildWeightEntry } from '../../../test/trackBuilders';
import { addCalendarDays } from '../../domain/calendarDate';
import { pregnancyUpdated } from '../pregnanciesSlice';
import { selectKickHistory, selectWeightPoints } from './historySelectors';

const MINUTES_PER_DAY = 24 * 60;

beforeEach(() => jest.useFakeTimers({ now: NOW }));

it('divides records between pregnancies by date, newest first', async () => {
  const [earlierSession, olderSession, newerSession] = [101, 100, 1].map((daysAgo) =>
    buildKickSession(daysAgo * MINUTES_PER_DAY),
  );
  const { store } = await startStore(
    createFakeServices({
      pregnancies: [
        buildPregnancy(600, { id: 'earlier', pregnancyStatus: 'ended' }),
        buildPregnancy(100),
      ],
      kickSessions: [olderSession!, earlierSession!, newerSession!],
    }),
  );
  expect(selectKickHistory(store.getState())).toEqual([newerSession, olderSession]);
  expect(selectKickHistory(store.getState(), 'earlier')).toEqual([earlierSession]);
});

it('follows a changed due date, and keeps an entry that it leaves before day 0', async () => {
  const { store } = await startStore(
    createFakeServices({
      pregnancies: [buildPregnancy(70)],
      weightEntries: [buildWeightEntry(68, 60), buildWeightEntry(0, 61)],
    }),
  );
  store.dispatch(pregnancyUpdated({ lmpDate: null, dueDate: addCalendarDays(TODAY, 224) }));
  expect(selectWeightPoints(store.getState())).toMatchObject([
    { weightKg: 61, week: 9, changeKg: 1 },
    { weightKg: 60, week: 1, changeKg: null },
  ]);
});
