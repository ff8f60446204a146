import { fireEvent, screen } from '@testing-library/react-native';

import { buildEndedPregnancy, buildPregnancy, NOW, TODAY } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function openSettings(pregnancy = buildPregnancy(143)) {
  const services = createFakeServices({ pregnancies: [pregnancy] });
  await renderApp(services);
  await pressButton('Settings');
  return services;
}

async function toggleSwitch(name: string) {
  fireEvent.press(screen.getByRole('switch', { name }));
  await advanceTime(1);
}

it('removes the size from both previews when its switch is turned off', async () => {
  await openSettings();
  expect(screen.getAllByRole('img', { name: /widget preview.*banana/ })).toHaveLength(2);

  await toggleSwitch('Show baby size');

  expect(screen.getByRole('switch', { name: 'Show baby size' })).not.toBeChecked();
  expect(screen.queryAllByRole('img', { name: /widget preview.*banana/ })).toHaveLength(0);
});

it('offers no countdown or size after a loss', async () => {
  await openSettings(buildEndedPregnancy(80, 'loss'));

  expect(screen.getByRole('img', { name: 'Medium widget preview: Tenmoons' })).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: /^Show / })).not.toBeOnTheScreen();
});

it('shows a failed update until Retry succeeds', async () => {
  const { widgetBridge } = await openSettings();
  widgetBridge.isFailing = true;
  await toggleSwitch('Show days remaining');
  expect(screen.getByText(/couldn’t update your widget/)).toBeOnTheScreen();

  widgetBridge.isFailing = false;
  await pressButton('Retry');

  expect(screen.queryByText(/couldn’t update your widget/)).not.toBeOnTheScreen();
  expect(widgetBridge.getEntry(TODAY)?.week?.small.countdown).toBeNull();
});
