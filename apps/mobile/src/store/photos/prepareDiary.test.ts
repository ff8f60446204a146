import { NOW, TODAY } from '../../../test/builders';
import {
  buildPendingPhoto,
  buildPhotoDiary,
  buildUploadedPhoto,
  IDENTITY,
  OTHER_IDENTITY,
} from '../../../test/photoBuilders';
import { addPickedPhoto, createDeviceWithPhotos, getDiary } from '../../../test/photoDevice';
import { startStore } from '../../../test/startStore';
import { INITIAL_RETRY_STATE } from '../../domain/retrySchedule';
import { deletePhoto } from './photoThunks';

const DIARY_KEY = 'tenmoons.photoDiary';
const PHOTOS = [buildUploadedPhoto('a', { caption: 'Scan day' }), buildUploadedPhoto('b')];
const INVALID_RECORD = { photos: [PHOTOS[0], { ...PHOTOS[1], takenAt: 'not a date' }] };

/** Returns a device with `PHOTOS`, whose stored diary has `overrides` whether valid or not. */
function createDeviceWithStoredFields(overrides: object) {
  const services = createDeviceWithPhotos(PHOTOS);
  const data = { ...buildPhotoDiary(PHOTOS), ...overrides };
  services.storage.values.set(DIARY_KEY, JSON.stringify({ version: 1, data }));
  return services;
}

function buildDeleteJob(photoId: string | null, identity = IDENTITY) {
  return { ...INITIAL_RETRY_STATE, identity, photoId, isExhausted: false };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.clearAllTimers());

describe('a diary with an invalid record', () => {
  it('keeps the identity and the other records', async () => {
    const services = createDeviceWithStoredFields(INVALID_RECORD);

    await startStore(services);

    expect(services.storage.getStored('photoDiary')).toMatchObject({
      identity: IDENTITY,
      photos: [PHOTOS[0], { id: 'b', takenAt: TODAY, uploadState: 'uploaded' }],
    });
  });

  it('is still copied and reported', async () => {
    const services = createDeviceWithStoredFields(INVALID_RECORD);

    const { store } = await startStore(services);

    expect(services.storage.values.get(`${DIARY_KEY}.corrupt`)).toContain('not a date');
    expect(store.getState().storageStatus.corruptNames).toEqual(['photoDiary']);
  });

  it('keeps the identity when an earlier corrupt copy exists', async () => {
    const services = createDeviceWithStoredFields(INVALID_RECORD);
    services.storage.values.set(`${DIARY_KEY}.corrupt`, '{"version":1,"data":{}}');

    const { store } = await startStore(services);

    expect(getDiary(store).identity).toEqual(IDENTITY);
  });

  it('runs its valid delete jobs', async () => {
    const deleteJobs = [{}, buildDeleteJob(null, OTHER_IDENTITY)];
    const services = createDeviceWithStoredFields({ deleteJobs });

    await startStore(services);

    expect(services.photoStore.installs.get(OTHER_IDENTITY.installId)?.isDeleted).toBe(true);
  });

  it("deletes that record's photo from the cloud when the user deletes it", async () => {
    const services = createDeviceWithStoredFields(INVALID_RECORD);
    services.network.setOnline(false);
    const { store } = await startStore(services);

    await store.dispatch(deletePhoto('b'));
    services.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(services.photoStore.getPhotoIds(IDENTITY)).toEqual(['a']);
  });
});

it('keeps the identity of a diary that lacks fields', async () => {
  const services = createDeviceWithStoredFields({ photos: undefined, isIdentityUsed: undefined });

  const { store } = await startStore(services);

  expect(getDiary(store)).toMatchObject({ identity: IDENTITY, isIdentityUsed: true });
});

it('uploads every photo under a new identity when the stored one is invalid', async () => {
  const services = createDeviceWithStoredFields({ identity: { installId: 7 } });

  const { store } = await startStore(services);

  expect(services.photoStore.getPhotoIds(getDiary(store).identity!)).toEqual(['a', 'b']);
  expect(getDiary(store).isRecoveryCodeAcknowledged).toBe(false);
});

it('rebuilds the records from the files when the diary is not JSON', async () => {
  const services = createDeviceWithPhotos(PHOTOS);
  services.storage.values.set(DIARY_KEY, '{"version":1,"da');

  const { store } = await startStore(services);

  expect(getDiary(store).photos).toMatchObject([{ id: 'a' }, { id: 'b' }]);
});

it('recovers a photo whose record was not written before the app closed', async () => {
  const services = createDeviceWithPhotos();
  const { store, stop } = await startStore(services);
  services.storage.isFull = true;
  const photoId = await addPickedPhoto(store, services);
  await jest.advanceTimersByTimeAsync(0);
  stop();

  services.storage.isFull = false;
  await startStore(services);

  expect(services.photoStore.getPhotoIds(IDENTITY)).toEqual([photoId]);
});

it('removes the leftover file of a deleted photo', async () => {
  const services = createDeviceWithStoredFields({
    photos: [PHOTOS[0]],
    deleteJobs: [buildDeleteJob('b')],
  });

  const { store } = await startStore(services);

  expect(getDiary(store).photos).toEqual([PHOTOS[0]]);
  expect([...services.photoFiles.photos.keys()]).toEqual(['a']);
});

it("removes the picker's leftover files", async () => {
  const services = createDeviceWithPhotos();

  await startStore(services);

  expect(services.photoPicker.removeTemporaryFiles).toHaveBeenCalled();
});

it('fails a photo that has no file and no cloud copy, also while offline', async () => {
  const services = createDeviceWithPhotos([buildPendingPhoto('a')]);
  services.photoFiles.photos.clear();
  services.network.setOnline(false);

  const { store } = await startStore(services);

  expect(getDiary(store).photos).toMatchObject([{ failureReason: 'fileMissing' }]);
});

it('uploads a photo whose missing file has returned', async () => {
  const photo = buildPendingPhoto('a', { uploadState: 'failed', failureReason: 'fileMissing' });
  const services = createDeviceWithPhotos([photo]);

  await startStore(services);

  expect(services.photoStore.getPhotoIds(IDENTITY)).toEqual(['a']);
});
