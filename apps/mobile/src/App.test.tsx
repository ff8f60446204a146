import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildPregnancy, NOW } from '../test/builders';
import { createFakeServices, type FakeServices } from '../test/fakes/createFakeServices';
import { advanceTime, openTab, pressButton, renderApp } from '../test/renderApp';

let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  services = createFakeServices({ pregnancies: [buildPregnancy(143)] });
});

test('launch opens on the current week', async () => {
  await renderApp(services);

  expect(screen.getByRole('heading', { name: 'Week 21, day 3' })).toBeOnTheScreen();
});

test('launch hides the splash screen', async () => {
  await renderApp(services);

  expect(services.splashScreen.hide).toHaveBeenCalledTimes(1);
});

describe('when the dates cannot be read', () => {
  beforeEach(() => services.storage.unreadableKeys.add('tenmoons.pregnancies'));

  test('onboarding does not show', async () => {
    await renderApp(services);

    expect(screen.queryByText('Get started')).not.toBeOnTheScreen();
  });

  test('Retry opens Home once they can', async () => {
    await renderApp(services);
    services.storage.unreadableKeys.clear();

    await pressButton('Retry');

    expect(screen.getByText('Week 21, day 3')).toBeOnTheScreen();
  });
});

test('a notice names the collection that cannot be read', async () => {
  services.storage.unreadableKeys.add('tenmoons.preferences');

  await renderApp(services);

  expect(screen.getByRole('alert')).toHaveTextContent(/We couldn’t open your settings/);
});

describe('the widget’s link', () => {
  async function openWidgetLink() {
    const listener = jest.mocked(Linking.addEventListener).mock.lastCall![1];
    await act(async () => listener({ url: 'tenmoons://home' }));
    await advanceTime(0);
  }

  test('opens Home from a screen above the tabs', async () => {
    await renderApp(services);
    await openTab('Track');
    await pressButton(/When to call your midwife/);

    await openWidgetLink();

    expect(screen.getByRole('heading', { name: 'Week 21, day 3' })).toBeOnTheScreen();
  });

  test('closes Week Detail', async () => {
    await renderApp(services);
    await pressButton('Next week');

    await openWidgetLink();

    expect(screen.queryByText('Your baby', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test('opens Welcome at a launch before onboarding', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('tenmoons://home');

    await renderApp(createFakeServices());

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });
});
