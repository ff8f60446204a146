import { NOW } from '../../../test/builders';
import { buildPendingPhoto, buildUploadedPhoto, IDENTITY } from '../../../test/photoBuilders';
import { createDeviceWithPhotos, getDiary, MINUTE_MS } from '../../../test/photoDevice';
import { startStore } from '../../../test/startStore';
import { deleteAllData } from './deleteAllData';
import { cloudQuestionAnswered } from './photoDiarySlice';
import { deletePhoto } from './photoThunks';

const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.clearAllTimers());

describe('deletePhoto', () => {
  it('removes a photo from both sides while its upload is running', async () => {
    const services = createDeviceWithPhotos([buildPendingPhoto('a')]);
    services.photoStore.delayMs = 10_000;
    const { store } = await startStore(services);

    await store.dispatch(deletePhoto('a'));
    await advanceTime(MINUTE_MS);

    expect(getDiary(store)).toMatchObject({ photos: [], deleteJobs: [] });
    expect(services.photoFiles.photos.size).toBe(0);
    expect(services.photoStore.getPhotoIds(IDENTITY)).toEqual([]);
  });

  it('makes no request for a photo whose upload never started', async () => {
    const services = createDeviceWithPhotos([buildPendingPhoto('a')]);
    services.network.setOnline(false);
    const { store } = await startStore(services);

    await store.dispatch(deletePhoto('a'));
    services.network.setOnline(true);
    await advanceTime(MINUTE_MS);

    expect(services.photoStore.requests).toEqual([]);
  });

  it('starts an exhausted remote delete again at the next launch', async () => {
    const services = createDeviceWithPhotos([buildUploadedPhoto('a')]);
    services.photoStore.failureReason = 'unavailable';
    const { store, stop } = await startStore(services);
    await store.dispatch(deletePhoto('a'));
    await advanceTime(120 * MINUTE_MS);
    expect(services.photoStore.requests).toHaveLength(4);
    stop();

    services.photoStore.failureReason = null;
    await startStore(services);

    expect(services.photoStore.getPhotoIds(IDENTITY)).toEqual([]);
  });

  it('keeps the record when the file cannot be removed', async () => {
    const services = createDeviceWithPhotos([buildUploadedPhoto('a')]);
    const { store } = await startStore(services);
    services.photoFiles.isFailing = true;

    await expect(store.dispatch(deletePhoto('a'))).rejects.toThrow('file system');

    expect(getDiary(store).photos).toHaveLength(1);
  });
});

describe('deleteAllData', () => {
  it('wipes records and files, and generates a new identity', async () => {
    const services = createDeviceWithPhotos([buildUploadedPhoto('a')]);
    const { store } = await startStore(services);
    services.photoPicker.removeTemporaryFiles.mockClear();

    await store.dispatch(deleteAllData());

    const { photos, identity } = services.storage.getStored('photoDiary')!;
    expect(photos).toEqual([]);
    expect(identity!.installId).not.toBe(IDENTITY.installId);
    expect(services.storage.getStored('pregnancies')).toEqual([]);
    expect(services.photoFiles.photos.size).toBe(0);
    expect(services.photoPicker.removeTemporaryFiles).toHaveBeenCalled();
  });

  it('asks no cloud question when no upload ever started', async () => {
    const services = createDeviceWithPhotos([buildPendingPhoto('a')]);
    services.network.setOnline(false);
    const { store } = await startStore(services);

    await store.dispatch(deleteAllData());

    expect(getDiary(store).retiredIdentities).toEqual([]);
  });

  it('holds the old identity across restarts and offline, until the server confirms', async () => {
    const services = createDeviceWithPhotos([buildUploadedPhoto('a')]);
    services.network.setOnline(false);
    const firstLaunch = await startStore(services);
    await firstLaunch.store.dispatch(deleteAllData());
    firstLaunch.stop();
    const secondLaunch = await startStore(services);
    secondLaunch.store.dispatch(cloudQuestionAnswered('delete'));
    await advanceTime(0);
    secondLaunch.stop();

    services.network.setOnline(true);
    await startStore(services);

    expect(services.photoStore.getPhotoIds(IDENTITY)).toEqual([]);
    expect([...services.storage.values.values()].join()).not.toContain(IDENTITY.recoveryCode);
  });

  it('leaves the cloud photos and forgets the identity when the user keeps them', async () => {
    const services = createDeviceWithPhotos([buildUploadedPhoto('a')]);
    const { store } = await startStore(services);
    await store.dispatch(deleteAllData());

    store.dispatch(cloudQuestionAnswered('keep'));
    await advanceTime(MINUTE_MS);

    expect(services.photoStore.getPhotoIds(IDENTITY)).toEqual(['a']);
    expect([...services.storage.values.values()].join()).not.toContain(IDENTITY.recoveryCode);
  });

  it('leaves no file from a download that was running', async () => {
    const services = createDeviceWithPhotos([buildUploadedPhoto('a')]);
    services.photoFiles.photos.clear();
    services.photoStore.delayMs = 10_000;
    const { store } = await startStore(services);

    await store.dispatch(deleteAllData());
    await advanceTime(MINUTE_MS);

    expect(services.photoFiles.photos.size + services.photoFiles.temporaryFiles.size).toBe(0);
  });

  it('reads an unreadable diary again, so that it can ask the cloud question', async () => {
    const services = createDeviceWithPhotos([buildUploadedPhoto('a')]);
    services.storage.unreadableKeys.add('tenmoons.photoDiary');
    const { store } = await startStore(services);
    services.storage.unreadableKeys.clear();

    await store.dispatch(deleteAllData());

    expect(getDiary(store).retiredIdentities).toEqual([IDENTITY]);
  });
});
