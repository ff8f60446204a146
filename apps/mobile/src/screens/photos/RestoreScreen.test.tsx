import { fireEvent, screen } from '@testing-library/react-native';

import { NOW } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { buildUploadedPhoto, IDENTITY } from '../../../test/photoBuilders';
import { seedBackup } from '../../../test/photoDevice';
import { pressButton, renderApp } from '../../../test/renderApp';

async function openFromWelcome(code: string, dueDate?: string) {
  const services = createFakeServices();
  seedBackup(services, IDENTITY, [buildUploadedPhoto('a')]);
  await renderApp(services);
  await pressButton('Restore my photos');
  fireEvent.changeText(screen.getByLabelText('Recovery code'), code);
  if (dueDate) {
    await pressButton(/^Due date of that pregnancy/);
    fireEvent.changeText(screen.getByLabelText('Date picker'), dueDate);
  }
  return services;
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

it.each([
  ['2027-05-27', { pregnancyStatus: 'active', endReason: null }],
  ['2025-03-01', { pregnancyStatus: 'ended', endReason: 'unspecified' }],
])('restores into an empty app with due date %s', async (dueDate, expected) => {
  const services = await openFromWelcome(IDENTITY.recoveryCode, dueDate);

  await pressButton('Restore my photos');

  expect(services.storage.getStored('pregnancies')).toMatchObject([{ dueDate, ...expected }]);
  expect(services.photoFiles.photos.get('a')).toBe('jpeg of a');
});

it('keeps an overdue pregnancy active when the user says so', async () => {
  const services = await openFromWelcome(IDENTITY.recoveryCode, '2027-01-07');

  fireEvent.press(screen.getByText('Still pregnant'));
  await pressButton('Restore my photos');

  expect(services.storage.getStored('pregnancies')).toMatchObject([{ pregnancyStatus: 'active' }]);
});

it('names both faults of an incomplete form, and makes no request', async () => {
  const services = await openFromWelcome('7K4M');

  await pressButton('Restore my photos');

  expect(screen.getByText(/^A recovery code has 20/)).toBeOnTheScreen();
  expect(screen.getByText('Choose the due date.')).toBeOnTheScreen();
  expect(services.photoStore.requests).toEqual([]);
});

it('starts no pregnancy when the code is unknown', async () => {
  const services = await openFromWelcome('0'.repeat(20), '2027-05-27');

  await pressButton('Restore my photos');

  expect(screen.getByText(/^We couldn’t find a backup/)).toBeOnTheScreen();
  expect(services.storage.getStored('pregnancies') ?? []).toEqual([]);
});
