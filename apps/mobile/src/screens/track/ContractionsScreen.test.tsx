import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildPreferences, buildPregnancy, NOW } from '../../../test/builders';
import { advanceTime, pressButton } from '../../../test/renderApp';
import { buildContraction } from '../../../test/trackBuilders';
import { fireDeleteAction, renderTool } from '../../../test/trackScreens';

const AT_TERM = [buildPregnancy(275)];

beforeEach(() => jest.useFakeTimers({ now: NOW }));

it('lists a timed contraction with its duration and start-to-start interval', async () => {
  await renderTool('Contractions', { pregnancies: AT_TERM, contractions: [buildContraction(7)] });
  await pressButton('Start contraction');
  jest.setSystemTime(NOW.getTime() + 42_000);
  await pressButton('Stop contraction');
  expect(
    screen.getByLabelText('Today, 09:00, lasted 42 s, 7 min after the one before began'),
  ).toBeOnTheScreen();
});

it('announces the duration when a contraction is stopped', async () => {
  await renderTool('Contractions', { contractions: [buildContraction(0.5, null)] });
  await pressButton('Stop contraction');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Lasted 30 s');
});

it('says to call, beside the standing reasons, once a contraction passes 2 minutes', async () => {
  await renderTool('Contractions', {
    pregnancies: AT_TERM,
    contractions: [buildContraction(2, null)],
  });
  expect(screen.queryByText('Call your midwife now')).not.toBeOnTheScreen();
  await advanceTime(1_000);
  expect(screen.getByText('Call your midwife now')).toBeOnTheScreen();
  expect(screen.getByText(/^Call straight away if your waters break/)).toBeOnTheScreen();
});

it('gives the clinical age in the preterm advice, because the header reads Week 37', async () => {
  await renderTool('Contractions', {
    pregnancies: [buildPregnancy(258)],
    contractions: [1, 10, 19].map((minutesAgo) => buildContraction(minutesAgo)),
  });
  expect(screen.getByText(/^You’re 36 weeks \+ 6 days pregnant/)).toBeOnTheScreen();
});

it('dials the maternity unit from the advice to call now', async () => {
  const { links } = await renderTool('Contractions', {
    preferences: buildPreferences({ maternityUnitPhone: '020 7946 0000' }),
    contractions: [1, 10, 19].map((minutesAgo) => buildContraction(minutesAgo)),
  });
  const [, panelButton] = screen.getAllByRole('button', { name: 'Call maternity unit' });
  fireEvent.press(panelButton!);
  expect(links.openUrl).toHaveBeenCalledWith('tel:02079460000');
});

it('gives no 5-minute rule before 37+0', async () => {
  await renderTool('Contractions', { pregnancies: [buildPregnancy(258)] });
  expect(screen.getByText(/Before 37 weeks \(Week 38\), also call now/)).toBeOnTheScreen();
  expect(screen.queryByText(/every 5 minutes/)).not.toBeOnTheScreen();
});

it('discards a timer that was left running', async () => {
  const { storage } = await renderTool('Contractions', {
    contractions: [buildContraction(600, null)],
  });
  await pressButton(/Discard$/);
  expect(storage.getStored('contractions')).toEqual([]);
  expect(screen.getByRole('button', { name: 'Start contraction' })).toBeOnTheScreen();
});

it('deletes a contraction by accessibility action, and restores it on Undo', async () => {
  const contractions = [buildContraction(7)];
  const { storage } = await renderTool('Contractions', { contractions });
  await fireDeleteAction('Today, 08:53, lasted 50 s');
  expect(storage.getStored('contractions')).toEqual([]);
  await pressButton('Undo');
  expect(storage.getStored('contractions')).toEqual(contractions);
});
