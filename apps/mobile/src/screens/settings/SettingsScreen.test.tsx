import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildEndedPregnancy, buildPregnancy, NOW } from '../../../test/builders';
import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { pickDate, pressButton, renderApp } from '../../../test/renderApp';

let services: FakeServices;

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function openSettings(pregnancy = buildPregnancy(143)) {
  services = createFakeServices({ pregnancies: [pregnancy] });
  await renderApp(services);
  await pressButton('Settings');
}

function getStoredPregnancy() {
  return services.storage.getStored('pregnancies')?.at(-1);
}

test('a changed last period moves the due date', async () => {
  await openSettings();
  await pressButton(/Last period/);
  await pickDate('First day of your last period', '2026-08-27');

  await pressButton('Save');

  expect(getStoredPregnancy()?.dueDate).toBe('2027-06-03');
});

test('a changed due date clears the last period', async () => {
  await openSettings();
  await pressButton(/Due date/);
  await pickDate('Your due date', '2027-06-01');

  await pressButton('Save');

  expect(getStoredPregnancy()).toMatchObject({ lmpDate: null, dueDate: '2027-06-01' });
});

test('a past due date is refused with a pointer to the last period', async () => {
  await openSettings();
  await pressButton(/Due date/);

  await pickDate('Your due date', '2027-01-09');

  expect(screen.getByRole('alert')).toHaveTextContent(/enter your last period instead/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an overdue user can save her height', async () => {
  await openSettings(buildPregnancy(285));
  await pressButton(/Height/);
  fireEvent.changeText(screen.getByLabelText('Height in centimetres'), '170');

  await pressButton('Save');

  expect(getStoredPregnancy()?.heightCm).toBe(170);
});

test('the back button closes a sheet', async () => {
  await openSettings();
  await pressButton(/Maternity unit/);

  act(() => services.backButton.emitToLatest());

  expect(screen.queryByLabelText('Phone number')).not.toBeOnTheScreen();
});

test('ending the pregnancy can be undone', async () => {
  await openSettings();
  await pressButton(/End pregnancy tracking/);
  await pressButton('I’ve had a loss');

  await pressButton('Undo');

  expect(getStoredPregnancy()).toMatchObject({ pregnancyStatus: 'active', endReason: null });
});

test('the form for a new pregnancy withdraws the Undo of the ending', async () => {
  await openSettings();
  await pressButton(/End pregnancy tracking/);
  await pressButton('I’d rather not say');
  await pressButton('Settings');

  await pressButton(/Start a new pregnancy/);

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

test('a new pregnancy keeps the earlier one', async () => {
  const earlierPregnancy = buildEndedPregnancy(143, 'unspecified');
  await openSettings(earlierPregnancy);
  await pressButton(/Start a new pregnancy/);
  await pickDate('First day of your last period', '2027-01-10');

  await pressButton('Show my week');

  expect(services.storage.getStored('pregnancies')).toEqual([
    earlierPregnancy,
    expect.objectContaining({ lmpDate: '2027-01-10', pregnancyStatus: 'active' }),
  ]);
});
