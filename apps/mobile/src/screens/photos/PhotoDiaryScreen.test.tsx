import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { buildEndedPregnancy, NOW, TODAY } from '../../../test/builders';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import {
  buildPendingPhoto,
  buildUploadedDiary,
  buildUploadedPhoto,
} from '../../../test/photoBuilders';
import { createDeviceWithPhotos } from '../../../test/photoDevice';
import { advanceTime, openTab, pressButton, renderApp } from '../../../test/renderApp';
import { MAX_PHOTO_BYTES } from '../../domain/photo';
import type { PickedPhoto } from '../../services/photoServices';

const PICKED_URI = 'file:///tmp/picked.jpg';

async function openDiary(services: FakeServices) {
  await renderApp(services);
  await openTab('Photos');
}

async function pickPhoto(services: FakeServices, overrides: Partial<PickedPhoto> = {}) {
  services.photoFiles.temporaryFiles.set(PICKED_URI, 'jpeg');
  services.photoPicker.pick.mockResolvedValue({
    status: 'picked',
    photo: { uri: PICKED_URI, sizeBytes: 4, takenAt: null, ...overrides },
  });
  await pressButton('Choose from library');
}

async function openNewPhotoForm(overrides: Partial<PickedPhoto> = {}) {
  const services = createDeviceWithPhotos();
  await openDiary(services);
  await pickPhoto(services, overrides);
  return services;
}

const getCaptionInput = () => screen.getByLabelText('Caption (optional)');
const getStoredPhotos = (services: FakeServices) =>
  services.storage.getStored('photoDiary')!.photos;
const getPhotoImages = () =>
  screen.UNSAFE_queryAllByType(Image).filter(({ props }) => props.source.uri?.includes('/photos/'));

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('adding a photo', () => {
  it('saves it with its caption under the week in which it was taken', async () => {
    const services = await openNewPhotoForm({ takenAt: '2027-01-03' });
    services.photoPicker.removeTemporaryFiles.mockClear();

    fireEvent.changeText(getCaptionInput(), '  First kick ');
    await pressButton('Save photo');

    expect(screen.getByRole('heading', { name: 'Week 20' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo from 3 January 2027, First kick, Uploaded')).toBeVisible();
    expect(services.photoPicker.removeTemporaryFiles).toHaveBeenCalled();
  });

  it("uses today when the camera's clock was in the future", async () => {
    const services = await openNewPhotoForm({ takenAt: '2031-01-01' });

    await pressButton('Save photo');

    expect(getStoredPhotos(services)).toMatchObject([{ takenAt: TODAY }]);
  });

  it('refuses a caption of more than 500 characters', async () => {
    await openNewPhotoForm();

    fireEvent.changeText(getCaptionInput(), 'a'.repeat(501));

    expect(screen.getByText(/up to 500 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save photo' })).toBeDisabled();
  });

  it('asks before discarding, and keeps the caption if the user stays', async () => {
    await openNewPhotoForm();
    fireEvent.changeText(getCaptionInput(), 'Halfway');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getCaptionInput()).toHaveDisplayValue('Halfway');
  });

  it('keeps the form when the file cannot be saved', async () => {
    const services = await openNewPhotoForm();
    fireEvent.changeText(getCaptionInput(), 'Halfway');
    services.photoFiles.isFailing = true;

    await pressButton('Save photo');

    expect(screen.getByText(/^We couldn’t save this photo/)).toBeOnTheScreen();
    expect(getCaptionInput()).toHaveDisplayValue('Halfway');
  });

  it('refuses a file over 15 MB', async () => {
    await openNewPhotoForm({ sizeBytes: MAX_PHOTO_BYTES + 1 });

    expect(screen.getByText('That photo is too large')).toBeOnTheScreen();
  });

  it("links to the phone's settings when the camera is denied", async () => {
    const services = createDeviceWithPhotos();
    services.photoPicker.pick.mockResolvedValue({ status: 'failed', error: 'cameraDenied' });
    await openDiary(services);

    await pressButton('Take a photo');
    await pressButton('Open phone settings');

    expect(services.links.openAppSettings).toHaveBeenCalled();
  });
});

it("retries a failed photo from its tile's badge", async () => {
  const photo = buildPendingPhoto('a', { uploadState: 'failed', failureReason: 'unavailable' });
  await openDiary(createDeviceWithPhotos([photo]));

  await pressButton('Retry photo from 10 January 2027');

  expect(screen.getByText('Uploaded')).toBeOnTheScreen();
});

it('offers the recovery code after the first upload, and only once', async () => {
  const services = createDeviceWithPhotos();
  services.storage.values.delete('tenmoons.photoDiary');
  await openDiary(services);
  await pickPhoto(services);
  await pressButton('Save photo');

  await pressButton('Not now');
  await pressButton('Add a photo');
  await pickPhoto(services);
  await pressButton('Save photo');

  expect(screen.getAllByText('Uploaded')).toHaveLength(2);
  expect(screen.queryByText('Save your recovery code')).not.toBeOnTheScreen();
});

it('shows no photo or week after a loss until the user asks', async () => {
  const pregnancy = buildEndedPregnancy(80, 'loss');
  await openDiary(createDeviceWithPhotos([buildUploadedPhoto('a')], pregnancy));
  expect(getPhotoImages()).toHaveLength(0);
  expect(screen.queryByText(/Week/)).not.toBeOnTheScreen();

  await pressButton('Show my photos');

  expect(getPhotoImages()).toHaveLength(1);
});

it('offers no way to add a photo while the diary is unreadable', async () => {
  const services = createDeviceWithPhotos();
  services.storage.unreadableKeys.add('tenmoons.photoDiary');

  await openDiary(services);

  expect(screen.getByText('Your diary didn’t open')).toBeOnTheScreen();
  expect(screen.queryByText('Take a photo')).not.toBeOnTheScreen();
});

describe('with 2,000 photos', () => {
  const { photos } = buildUploadedDiary(2_000);

  it('mounts a bounded number of images, each decoded at tile size', async () => {
    await openDiary(createDeviceWithPhotos(photos));

    expect(getPhotoImages().map(({ props }) => props.resizeMethod)).toEqual(
      Array(12).fill('resize'),
    );
  });

  it("renders one tile when one upload's state changes", async () => {
    const services = createDeviceWithPhotos([...photos, buildPendingPhoto('new')]);
    services.photoStore.delayMs = 5_000;
    await openDiary(services);
    // Every render of a tile asks for the URI of its file.
    const getUri = jest.spyOn(services.photoFiles, 'getUri');

    await advanceTime(5_000);

    expect(screen.getByText('2001 photos · 2001 backed up')).toBeOnTheScreen();
    expect(getUri.mock.calls).toEqual([['new']]);
  });
});
