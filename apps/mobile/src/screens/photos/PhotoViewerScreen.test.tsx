import { screen } from '@testing-library/react-native';

import { NOW } from '../../../test/builders';
import { buildPendingPhoto, buildUploadedPhoto, IDENTITY } from '../../../test/photoBuilders';
import { createDeviceWithPhotos } from '../../../test/photoDevice';
import { advanceTime, openTab, pressButton, renderApp } from '../../../test/renderApp';

const OLDER_PHOTO = buildUploadedPhoto('older', { caption: 'Older' });

async function openNewestPhoto(photo = buildUploadedPhoto('newest', { caption: 'Newest' })) {
  const services = createDeviceWithPhotos([OLDER_PHOTO, photo]);
  await renderApp(services);
  await openTab('Photos');
  await pressButton(/Newest/);
  return services;
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

it('shares a copy of the photo in view', async () => {
  const { sharing, photoFiles } = await openNewestPhoto();

  await pressButton('Next photo');
  await pressButton('Share');

  expect(sharing.shareJpeg).toHaveBeenCalledWith('file:///cache/photo.jpg');
  expect(photoFiles.readFile('file:///cache/photo.jpg')).toBe('jpeg of older');
});

it('shows the next photo after a deletion', async () => {
  await openNewestPhoto();

  await pressButton('Delete');
  await pressButton('Delete photo');

  expect(screen.getByText('Older')).toBeOnTheScreen();
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

it('closes the delete question when its photo leaves the diary', async () => {
  const services = createDeviceWithPhotos([OLDER_PHOTO, buildUploadedPhoto('undownloaded')]);
  services.photoFiles.photos.delete('undownloaded');
  await services.photoStore.removeAll(IDENTITY);
  services.photoStore.delayMs = 10_000;
  await renderApp(services);
  await openTab('Photos');
  await pressButton(/Restoring$/);
  await pressButton('Delete');

  await advanceTime(10_000);

  expect(screen.getByText('Older')).toBeOnTheScreen();
  expect(screen.queryByText('Delete this photo?')).not.toBeOnTheScreen();
});

it('gives the reason for a failure', async () => {
  await openNewestPhoto(
    buildPendingPhoto('a', { caption: 'Newest', uploadState: 'failed', failureReason: 'tooLarge' }),
  );

  expect(screen.getByText(/^This photo is too large/)).toBeOnTheScreen();
});
