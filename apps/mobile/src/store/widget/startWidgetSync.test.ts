import { buildPregnancy, NOW, TODAY } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { startStore } from '../../../test/startStore';
import { getStorageKey } from '../persistence/storageFormat';
import { deleteStoredRecords, loadStoredData } from '../persistence/storageThunks';
import { preferencesChanged } from '../preferencesSlice';
import { endPregnancy, pregnancyUpdated, resumePregnancy } from '../pregnanciesSlice';
import { widgetSettingsChanged } from './widgetSettingsSlice';
import { selectHasWidgetSyncFailed } from './widgetSyncSlice';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function waitForSync() {
  await jest.advanceTimersByTimeAsync(1);
}

async function launchApp(services = createFakeServices({ pregnancies: [buildPregnancy(104)] })) {
  const { store, stop } = await startStore(services);
  await waitForSync();
  return { store, stop, services, bridge: services.widgetBridge };
}

it('acceptance check 5: week 15 with days remaining off has no days-left line', async () => {
  const { store, bridge } = await launchApp();

  store.dispatch(widgetSettingsChanged({ showDaysLeft: false }));
  await waitForSync();

  expect(bridge.getEntry(TODAY)).toMatchObject({
    title: 'Week 15',
    subtitle: '+ 6 days',
    week: { small: { countdown: null }, medium: { countdown: null } },
  });
});

it('is right 8 days after the app last ran on day 104', async () => {
  const { stop, bridge } = await launchApp();

  stop();

  expect(bridge.getEntry('2027-01-18')).toMatchObject({ title: 'Week 17', subtitle: '+ 0 days' });
});

it('follows a new due date', async () => {
  const { store, bridge } = await launchApp();

  store.dispatch(pregnancyUpdated({ dueDate: '2027-04-20', lmpDate: null }));
  await waitForSync();

  expect(bridge.getEntry(TODAY)).toMatchObject({ title: 'Week 26', subtitle: '+ 5 days' });
});

it('follows a new colour', async () => {
  const { store, bridge } = await launchApp();

  store.dispatch(widgetSettingsChanged({ colour: 'sage' }));
  await waitForSync();

  expect(bridge.timeline?.palette.gradientStart).toBe('#E8F7F1');
});

it('follows the end of the pregnancy and its undo', async () => {
  const { store, bridge } = await launchApp();

  store.dispatch(endPregnancy('loss'));
  await waitForSync();
  expect(bridge.getEntry(TODAY)).toMatchObject({ title: null, week: null });

  store.dispatch(resumePregnancy());
  await waitForSync();
  expect(bridge.getEntry(TODAY)?.title).toBe('Week 15');
});

it('clears shared storage when all data is deleted', async () => {
  const { store, bridge } = await launchApp();

  await store.dispatch(deleteStoredRecords());
  await waitForSync();

  expect(bridge.timeline).toBeNull();
});

it('rewrites the timeline when the clock is set back', async () => {
  const { services, bridge } = await launchApp();

  jest.setSystemTime(new Date('2027-01-03T09:00:00'));
  services.lifecycle.emit(true);
  await waitForSync();

  expect(bridge.getEntry('2027-01-03')?.title).toBe('Week 14');
});

it('writes once at launch and not for an unrelated change', async () => {
  const { store, bridge } = await launchApp();

  store.dispatch(preferencesChanged({ unitSystem: 'pounds' }));
  await waitForSync();

  expect(bridge.updateCount).toBe(1);
});

it('leaves the widget alone until unreadable pregnancies have loaded', async () => {
  const services = createFakeServices({ pregnancies: [buildPregnancy(104)] });
  services.storage.unreadableKeys.add(getStorageKey('pregnancies'));
  const { store, bridge } = await launchApp(services);

  store.dispatch(widgetSettingsChanged({ colour: 'rose' }));
  await waitForSync();
  expect(bridge.updateCount).toBe(0);

  services.storage.unreadableKeys.clear();
  await store.dispatch(loadStoredData());
  await waitForSync();
  expect(bridge.getEntry(TODAY)?.title).toBe('Week 15');
});

it('reports a failed write and retries it when the app leaves the foreground', async () => {
  const { store, services, bridge } = await launchApp();
  bridge.isFailing = true;
  store.dispatch(endPregnancy('birth'));
  await waitForSync();
  expect(selectHasWidgetSyncFailed(store.getState())).toBe(true);

  bridge.isFailing = false;
  services.lifecycle.emit(false);
  await waitForSync();

  expect(bridge.getEntry(TODAY)?.title).toBe('Pregnancy complete');
  expect(selectHasWidgetSyncFailed(store.getState())).toBe(false);
});

it('writes a pending change without a timer when the app leaves the foreground', async () => {
  const { store, services, bridge } = await launchApp();

  store.dispatch(endPregnancy('loss'));
  services.lifecycle.emit(false);

  expect(bridge.getEntry(TODAY)?.week).toBeNull();
});
