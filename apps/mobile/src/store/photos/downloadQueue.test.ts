import { NOW } from '../../../test/builders';
import { buildUploadedPhoto } from '../../../test/photoBuilders';
import { createDeviceWithPhotos, getDiary, MINUTE_MS } from '../../../test/photoDevice';
import { startStore } from '../../../test/startStore';
import { retryFailedPhotos } from './photoThunks';

const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

function createDeviceWithMissingFile() {
  const services = createDeviceWithPhotos([buildUploadedPhoto('a')]);
  services.photoFiles.photos.clear();
  return services;
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.clearAllTimers());

it('downloads an uploaded photo again when its file is missing', async () => {
  const services = createDeviceWithMissingFile();

  await startStore(services);

  expect(services.photoFiles.photos.get('a')).toBe('jpeg of a');
});

it('fails a download after three retries, and downloads it on a manual retry', async () => {
  const services = createDeviceWithMissingFile();
  services.photoStore.failureReason = 'unavailable';
  const { store } = await startStore(services);
  await advanceTime(21 * MINUTE_MS);
  expect(getDiary(store).photos).toMatchObject([{ failureReason: 'downloadFailed' }]);

  services.photoStore.failureReason = null;
  await store.dispatch(retryFailedPhotos());
  await advanceTime(0);

  expect(services.photoFiles.photos.get('a')).toBe('jpeg of a');
});

it('lets a slow download run past the timeout while bytes arrive', async () => {
  const services = createDeviceWithMissingFile();
  services.photoStore.chunkDelaysMs = [20_000, 20_000, 20_000];
  await startStore(services);

  await advanceTime(MINUTE_MS);

  expect(services.photoFiles.photos.get('a')).toBe('jpeg of a');
});

it('times out a download 30 seconds after its last bytes', async () => {
  const services = createDeviceWithMissingFile();
  services.photoStore.chunkDelaysMs = [20_000, 10 * MINUTE_MS];
  const { store } = await startStore(services);

  await advanceTime(49_999);
  expect(getDiary(store).photos).toMatchObject([{ retries: 0 }]);
  await advanceTime(1);
  expect(getDiary(store).photos).toMatchObject([{ retries: 1 }]);
});
