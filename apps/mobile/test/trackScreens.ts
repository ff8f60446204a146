import { fireEvent, screen } from '@testing-library/react-native';

import type { StoredState } from '../src/store/persistence/collections';
import { buildPregnancy } from './builders';
import { createFakeServices } from './fakes/createFakeServices';
import { advanceTime, openTab, pressButton, renderApp } from './renderApp';

/** Launches the app and opens a tool from the Track tab. The pregnancy defaults to week 30. */
export async function renderTool(
  tool: 'Kicks' | 'Weight' | 'Contractions',
  storedState: Partial<StoredState> = {},
) {
  const services = createFakeServices({ pregnancies: [buildPregnancy(206)], ...storedState });
  await renderApp(services);
  await openTab('Track');
  await pressButton(new RegExp(`^${tool}`));
  return services;
}

export async function fireDeleteAction(rowLabel: string | RegExp) {
  fireEvent(screen.getByLabelText(rowLabel), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime(0);
}
