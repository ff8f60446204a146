import { NOW } from '../../../test/builders';
import {
  buildPendingPhoto,
  buildUploadedPhoto,
  IDENTITY,
  OTHER_IDENTITY,
} from '../../../test/photoBuilders';
import { createDeviceWithPhotos, getDiary, MINUTE_MS, seedBackup } from '../../../test/photoDevice';
import { startStore } from '../../../test/startStore';
import type { Photo } from '../../domain/photo';
import { deleteAllData } from './deleteAllData';
import { cloudQuestionAnswered } from './photoDiarySlice';
import { deletePhoto } from './photoThunks';
import { restoreBackup } from './restoreBackup';

const BACKUP = [
  buildUploadedPhoto('x', { caption: 'Scan day', takenAt: '2026-12-01' }),
  buildUploadedPhoto('y'),
];

const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);
const restoreOtherBackup = () => restoreBackup(OTHER_IDENTITY.recoveryCode);

function createDeviceBesideBackup(localPhotos: Photo[] = []) {
  const services = createDeviceWithPhotos(localPhotos);
  seedBackup(services, OTHER_IDENTITY, BACKUP);
  return services;
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.clearAllTimers());

it('adopts the identity and downloads its photos', async () => {
  const services = createDeviceBesideBackup();
  const { store } = await startStore(services);

  expect(await store.dispatch(restoreOtherBackup())).toEqual({ photoCount: 2 });
  await advanceTime(0);

  expect(getDiary(store)).toMatchObject({ identity: OTHER_IDENTITY, photos: BACKUP });
  expect(Object.fromEntries(services.photoFiles.photos)).toEqual({
    x: 'jpeg of x',
    y: 'jpeg of y',
  });
});

it('resumes the downloads after a restart', async () => {
  const services = createDeviceBesideBackup();
  services.photoStore.delayMs = 1_000;
  const { store, stop } = await startStore(services);
  void store.dispatch(restoreOtherBackup());
  await advanceTime(3_500);
  expect(services.photoFiles.photos.size).toBe(1);
  stop();

  await startStore(services);
  await advanceTime(1_000);

  expect(services.photoFiles.photos.size).toBe(2);
});

it('deletes the old install only after its photos have moved to the new one', async () => {
  const services = createDeviceBesideBackup([buildUploadedPhoto('a')]);
  const { store } = await startStore(services);
  jest.spyOn(services.photoStore, 'upload').mockRejectedValueOnce(new Error('Transport error.'));

  await store.dispatch(restoreOtherBackup());
  await advanceTime(0);
  expect(services.photoStore.getPhotoIds(IDENTITY)).toEqual(['a']);

  await advanceTime(MINUTE_MS);
  expect(services.photoStore.getPhotoIds(OTHER_IDENTITY)).toEqual(['x', 'y', 'a']);
  expect(services.photoStore.getPhotoIds(IDENTITY)).toEqual([]);
});

it('deletes a photo from the old install too while the move is unfinished', async () => {
  const services = createDeviceBesideBackup([buildUploadedPhoto('a'), buildPendingPhoto('b')]);
  services.photoFiles.photos.delete('b');
  const { store } = await startStore(services);
  await store.dispatch(restoreOtherBackup());

  await store.dispatch(deletePhoto('a'));
  await advanceTime(0);

  expect(getDiary(store).replacedIdentities).toEqual([IDENTITY]);
  expect(services.photoStore.getPhotoIds(IDENTITY)).toEqual([]);
});

it("deletes nothing when the code is the phone's own", async () => {
  const services = createDeviceWithPhotos([buildUploadedPhoto('a')]);
  const { store } = await startStore(services);

  await store.dispatch(restoreBackup(IDENTITY.recoveryCode));
  await advanceTime(MINUTE_MS);

  expect(getDiary(store).photos).toHaveLength(1);
  expect(services.photoStore.requests).toEqual(['findInstallId', 'list']);
});

it('does not bring back a photo whose remote delete is still queued', async () => {
  const services = createDeviceWithPhotos([buildUploadedPhoto('a')]);
  const { store } = await startStore(services);
  jest.spyOn(services.photoStore, 'remove').mockRejectedValue(new Error('Transport error.'));
  await store.dispatch(deletePhoto('a'));

  expect(await store.dispatch(restoreBackup(IDENTITY.recoveryCode))).toEqual({ photoCount: 0 });
});

it('refuses a backup whose deletion is still queued', async () => {
  const services = createDeviceWithPhotos([buildUploadedPhoto('a')]);
  const { store } = await startStore(services);
  jest.spyOn(services.photoStore, 'removeAll').mockRejectedValue(new Error('Transport error.'));
  await store.dispatch(deleteAllData());
  store.dispatch(cloudQuestionAnswered('delete'));

  const result = await store.dispatch(restoreBackup(IDENTITY.recoveryCode));

  expect(result).toEqual({ error: 'backupDeleted' });
});

it('refuses another backup while a photo exists only in the current one', async () => {
  const services = createDeviceBesideBackup([buildUploadedPhoto('a')]);
  services.photoFiles.photos.clear();
  jest.spyOn(services.photoStore, 'download').mockRejectedValue(new Error('Transport error.'));
  const { store } = await startStore(services);

  expect(await store.dispatch(restoreOtherBackup())).toEqual({ error: 'downloadsUnfinished' });
  expect(getDiary(store).identity).toEqual(IDENTITY);
});

it('moves a photo that another phone added to the replaced backup', async () => {
  const services = createDeviceBesideBackup([buildUploadedPhoto('a')]);
  seedBackup(services, IDENTITY, [buildUploadedPhoto('b')]);
  const { store } = await startStore(services);

  expect(await store.dispatch(restoreOtherBackup())).toEqual({ error: 'downloadsUnfinished' });
  await advanceTime(0);
  await store.dispatch(restoreOtherBackup());
  await advanceTime(0);

  expect(services.photoStore.getPhotoIds(OTHER_IDENTITY)).toEqual(['x', 'y', 'a', 'b']);
});

it('replaces a backup that another phone deleted', async () => {
  const services = createDeviceBesideBackup([buildUploadedPhoto('a')]);
  await services.photoStore.removeAll(IDENTITY);
  const { store } = await startStore(services);

  expect(await store.dispatch(restoreOtherBackup())).toEqual({ photoCount: 2 });
});

it('replaces no backup that it could not list', async () => {
  const services = createDeviceBesideBackup([buildUploadedPhoto('a')]);
  const { store } = await startStore(services);
  jest
    .spyOn(services.photoStore, 'list')
    .mockResolvedValueOnce([])
    .mockRejectedValueOnce(new Error('Transport error.'));

  expect(await store.dispatch(restoreOtherBackup())).toEqual({ error: 'unavailable' });
});

it('does not undo a "Delete all my data" that ran during its requests', async () => {
  const services = createDeviceBesideBackup();
  services.photoStore.delayMs = 1_000;
  const { store } = await startStore(services);

  void store.dispatch(restoreOtherBackup());
  await store.dispatch(deleteAllData());
  await advanceTime(MINUTE_MS);

  expect(getDiary(store).photos).toEqual([]);
});

it.each([
  ['unauthorized', 'unknownCode'],
  ['installDeleted', 'backupDeleted'],
  ['unavailable', 'unavailable'],
] as const)(
  'reports a failure with reason %s as %s, and changes nothing',
  async (reason, error) => {
    const services = createDeviceBesideBackup([buildUploadedPhoto('a')]);
    services.photoStore.failureReason = reason;
    const { store } = await startStore(services);
    const diary = getDiary(store);

    expect(await store.dispatch(restoreOtherBackup())).toEqual({ error });
    expect(getDiary(store)).toBe(diary);
  },
);
