import { fireEvent, screen } from '@testing-library/react-native';

import { NOW } from '../../../test/builders';
import { buildUploadedPhoto } from '../../../test/photoBuilders';
import { createDeviceWithPhotos } from '../../../test/photoDevice';
import { pressButton, renderApp } from '../../../test/renderApp';

const CODE = '7K4M 0B1D XW3E 55TR 92QX';

async function openSettings() {
  const services = createDeviceWithPhotos([buildUploadedPhoto('a')]);
  await renderApp(services);
  await pressButton('Settings');
  return services;
}

async function deleteAllData() {
  await pressButton('Delete all my data');
  await pressButton('Delete all my data');
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

it('hides the recovery code until the user shows it', async () => {
  await openSettings();
  expect(screen.queryByText(CODE)).not.toBeOnTheScreen();

  await pressButton('Show recovery code');

  expect(screen.getByText(CODE)).toBeOnTheScreen();
});

it('copies and shares the whole code while it is hidden', async () => {
  const { clipboard, sharing } = await openSettings();

  fireEvent.press(screen.getByLabelText('Copy recovery code'));
  await pressButton('Share recovery code');

  expect(clipboard.setText).toHaveBeenCalledWith(CODE);
  expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(CODE));
});

it('shows the old code before it lets the user keep the cloud photos', async () => {
  await openSettings();
  await deleteAllData();

  await pressButton('Keep them in the cloud');
  expect(screen.getByText(CODE)).toBeOnTheScreen();
  await pressButton('I’ve saved it');

  expect(screen.getByRole('button', { name: 'Restore my photos' })).toBeOnTheScreen();
});

it('says so when the files cannot be deleted, and keeps the records', async () => {
  const services = await openSettings();
  services.photoFiles.isFailing = true;

  await deleteAllData();

  expect(screen.getByText(/^We couldn’t remove your photos/)).toBeOnTheScreen();
  expect(services.storage.getStored('pregnancies')).toHaveLength(1);
});
