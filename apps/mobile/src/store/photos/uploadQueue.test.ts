import { NOW } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { buildPendingPhoto, buildUploadedPhoto, IDENTITY } from '../../../test/photoBuilders';
import {
  addPickedPhoto,
  createDeviceWithPhotos,
  getDiary,
  MINUTE_MS,
} from '../../../test/photoDevice';
import { startStore } from '../../../test/startStore';
import { loadStoredData } from '../persistence/storageThunks';
import { retryFailedPhotos } from './photoThunks';

const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.clearAllTimers());

describe('identity', () => {
  it('is generated once, without a request', async () => {
    const services = createFakeServices();
    const firstLaunch = await startStore(services);
    firstLaunch.stop();

    const { store } = await startStore(services);

    expect(getDiary(store).identity).not.toBeNull();
    expect(getDiary(store).identity).toEqual(getDiary(firstLaunch.store).identity);
    expect(services.photoStore.requests).toEqual([]);
  });

  it('is not replaced while the diary is unreadable, and the queue waits for it', async () => {
    const services = createDeviceWithPhotos([buildPendingPhoto('a')]);
    services.storage.unreadableKeys.add('tenmoons.photoDiary');
    const { store } = await startStore(services);
    expect(getDiary(store).identity).toBeNull();

    services.storage.unreadableKeys.clear();
    await store.dispatch(loadStoredData());
    await advanceTime(0);

    expect(services.photoStore.getPhotoIds(IDENTITY)).toEqual(['a']);
  });
});

describe('upload', () => {
  it('keeps a photo pending while offline, and uploads it on reconnecting', async () => {
    const services = createDeviceWithPhotos();
    services.network.setOnline(false);
    const { store } = await startStore(services);
    const photoId = await addPickedPhoto(store, services);
    await advanceTime(60 * MINUTE_MS);
    expect(getDiary(store).photos).toMatchObject([{ uploadState: 'pending', retries: 0 }]);

    services.network.setOnline(true);
    await advanceTime(0);

    expect(getDiary(store).photos).toMatchObject([{ uploadState: 'uploaded', remoteId: photoId }]);
  });

  it('uses no attempt when the connection drops during the request', async () => {
    const services = createDeviceWithPhotos([buildPendingPhoto('a')]);
    services.photoStore.isLosingResponses = true;
    const { store } = await startStore(services);

    services.network.setOnline(false);
    await advanceTime(MINUTE_MS);

    expect(getDiary(store).photos).toMatchObject([{ uploadState: 'pending', retries: 0 }]);
  });

  it('retries after 1, 5 and 15 minutes, then fails', async () => {
    const services = createDeviceWithPhotos([buildPendingPhoto('a')]);
    services.photoStore.failureReason = 'unavailable';
    const { store } = await startStore(services);

    const requestCounts = [];
    for (const delayMs of [1, 5, 15, 60].flatMap((minutes) => [minutes * MINUTE_MS - 1, 1])) {
      await advanceTime(delayMs);
      requestCounts.push(services.photoStore.requests.length);
    }

    expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4, 4, 4]);
    expect(getDiary(store).photos).toMatchObject([
      { uploadState: 'failed', failureReason: 'unavailable', retries: 3 },
    ]);
  });

  it('times out after 30 seconds', async () => {
    const services = createDeviceWithPhotos([buildPendingPhoto('a')]);
    services.photoStore.delayMs = 10 * MINUTE_MS;
    const { store } = await startStore(services);

    await advanceTime(29_999);
    expect(getDiary(store).photos).toMatchObject([{ uploadState: 'uploading' }]);
    await advanceTime(1);
    expect(getDiary(store).photos).toMatchObject([{ uploadState: 'pending', retries: 1 }]);
  });

  it('runs an overdue retry on returning to the foreground', async () => {
    const services = createDeviceWithPhotos([buildPendingPhoto('a')]);
    services.photoStore.failureReason = 'unavailable';
    await startStore(services);
    services.photoStore.failureReason = null;

    jest.setSystemTime(NOW.getTime() + 2 * MINUTE_MS);
    services.lifecycle.emit(true);
    await advanceTime(0);

    expect(services.photoStore.getPhotoIds(IDENTITY)).toEqual(['a']);
  });

  it('keeps the retry schedule across a restart', async () => {
    const services = createDeviceWithPhotos([buildPendingPhoto('a')]);
    services.photoStore.failureReason = 'unavailable';
    (await startStore(services)).stop();

    await startStore(services);
    expect(services.photoStore.requests).toHaveLength(1);
    await advanceTime(MINUTE_MS);
    expect(services.photoStore.requests).toHaveLength(2);
  });

  it('fails a refused photo after one request, until a manual retry', async () => {
    const services = createDeviceWithPhotos([buildPendingPhoto('a')]);
    services.photoStore.failureReason = 'tooLarge';
    const { store } = await startStore(services);
    await advanceTime(60 * MINUTE_MS);
    expect(services.photoStore.requests).toHaveLength(1);
    expect(getDiary(store).photos).toMatchObject([{ failureReason: 'tooLarge' }]);

    services.photoStore.failureReason = null;
    await store.dispatch(retryFailedPhotos('a'));
    await advanceTime(0);

    expect(getDiary(store).photos).toMatchObject([{ uploadState: 'uploaded' }]);
  });

  it('is not blocked by a missing file or an upload that a restart interrupted', async () => {
    const services = createDeviceWithPhotos([
      buildPendingPhoto('a'),
      buildPendingPhoto('b', { uploadState: 'uploading', hasUploadStarted: true }),
      buildPendingPhoto('c'),
    ]);
    services.photoFiles.photos.delete('a');

    const { store } = await startStore(services);

    expect(getDiary(store).photos[0]).toMatchObject({ failureReason: 'fileMissing' });
    expect(services.photoStore.getPhotoIds(IDENTITY)).toEqual(['b', 'c']);
  });

  it('finds the file after the documents directory has moved', async () => {
    const services = createDeviceWithPhotos();
    services.network.setOnline(false);
    const { store, stop } = await startStore(services);
    const photoId = await addPickedPhoto(store, services);
    await advanceTime(0);
    stop();

    services.photoFiles.directory = '/another-container/photos';
    services.network.setOnline(true);
    await startStore(services);

    expect(services.photoStore.getPhotoIds(IDENTITY)).toEqual([photoId]);
  });

  it('sends nothing until the start of the upload is stored', async () => {
    const services = createDeviceWithPhotos([buildPendingPhoto('a')]);
    services.storage.isFull = true;
    await startStore(services);
    await advanceTime(MINUTE_MS);
    expect(services.photoStore.requests).toEqual([]);

    services.storage.isFull = false;
    await advanceTime(MINUTE_MS);

    expect(services.photoStore.requests).toEqual(['upload']);
  });
});

describe('a deletion on another phone', () => {
  it('gives a new identity and fails the photos here when it removed the install', async () => {
    const services = createDeviceWithPhotos([buildUploadedPhoto('a'), buildPendingPhoto('b')]);
    await services.photoStore.removeAll(IDENTITY);
    const { store } = await startStore(services);
    const failure = { uploadState: 'failed', failureReason: 'installDeleted' };
    expect(getDiary(store).photos).toMatchObject([failure, failure]);

    await store.dispatch(retryFailedPhotos());
    await advanceTime(0);

    expect(getDiary(store).identity).not.toEqual(IDENTITY);
    expect(services.photoStore.getPhotoIds(getDiary(store).identity!)).toEqual(['a', 'b']);
  });

  it('drops the photos that had no file here when it removed the install', async () => {
    const services = createDeviceWithPhotos([buildUploadedPhoto('a'), buildUploadedPhoto('b')]);
    services.photoFiles.photos.delete('a');
    await services.photoStore.removeAll(IDENTITY);

    const { store } = await startStore(services);

    expect(getDiary(store).photos).toMatchObject([{ id: 'b' }]);
  });

  it('lets a retry upload the deleted photo under a new id', async () => {
    const services = createDeviceWithPhotos([buildPendingPhoto('a', { caption: 'Bump' })]);
    await services.photoStore.remove(IDENTITY, 'a');
    const { store } = await startStore(services);
    expect(getDiary(store).photos).toMatchObject([{ failureReason: 'photoDeleted' }]);

    await store.dispatch(retryFailedPhotos('a'));
    await advanceTime(0);

    expect(getDiary(store).photos).toMatchObject([{ caption: 'Bump', uploadState: 'uploaded' }]);
    expect([...services.photoFiles.photos.values()]).toEqual(['jpeg of a']);
  });
});
