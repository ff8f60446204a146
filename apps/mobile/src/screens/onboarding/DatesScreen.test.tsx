import { fireEvent, screen } from '@testing-library/react-native';

import { NOW } from '../../../test/builders';
import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { pickDate, pressButton, renderApp, selectSegment } from '../../../test/renderApp';

let services: FakeServices;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  services = createFakeServices();
  await renderApp(services);
  await pressButton('Get started');
  await pickDate('First day of your last period', '2026-08-20');
});

test('the preview shows the clinical age of the entered date', () => {
  expect(screen.getByText('20 weeks + 3 days pregnant')).toBeOnTheScreen();
});

test('a weight with a decimal comma is saved', async () => {
  fireEvent.changeText(screen.getByLabelText('Weight in kilograms'), ' 68,5');

  await pressButton('Show my week');

  expect(services.storage.getStored('pregnancies')?.[0]?.prePregnancyWeightKg).toBe(68.5);
});

test('an invalid height gets an inline error and keeps its text', async () => {
  fireEvent.changeText(screen.getByLabelText('Height in centimetres'), '1.65');

  await pressButton('Show my week');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 100 cm to 230 cm.');
  expect(screen.getByLabelText('Height in centimetres')).toHaveDisplayValue('1.65');
});

test('a change of units converts the typed weight', async () => {
  fireEvent.changeText(screen.getByLabelText('Weight in kilograms'), '60');

  await selectSegment('lb, ft');

  expect(screen.getByLabelText('Weight in pounds')).toHaveDisplayValue('132.3');
});

test('a change of units and back leaves the typed height as it was', async () => {
  fireEvent.changeText(screen.getByLabelText('Height in centimetres'), '168');

  await selectSegment('lb, ft');
  await selectSegment('kg, cm');

  expect(screen.getByLabelText('Height in centimetres')).toHaveDisplayValue('168');
});

test('a change of units keeps an invalid weight as it was typed', async () => {
  fireEvent.changeText(screen.getByLabelText('Weight in kilograms'), '300');

  await selectSegment('lb, ft');

  expect(screen.getByLabelText('Weight in pounds')).toHaveDisplayValue('300');
});

test('the entered date survives a switch to the other kind of date and back', async () => {
  await selectSegment('Due date');
  await selectSegment('Last period');

  expect(screen.getByText('20 August 2026')).toBeOnTheScreen();
});
