import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import type { FakeServices } from './fakes/createFakeServices';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Launches the whole app on `services`. Needs fake timers. */
export async function renderApp(services: FakeServices) {
  const view = render(<App services={services} initialMetrics={PHONE_METRICS} />);
  await advanceTime(0);
  return view;
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

/** Jest runs as iOS, where a tab has the button role. */
export const openTab = pressButton;

export async function selectSegment(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(0);
}

export async function pickDate(fieldLabel: string, date: string) {
  await pressButton(new RegExp(`^${fieldLabel}, `));
  fireEvent.changeText(screen.getByLabelText('Date picker'), date);
}
