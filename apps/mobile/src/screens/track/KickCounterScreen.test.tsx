import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildEndedPregnancy, buildPregnancy, NOW } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';
import { buildKickSession, buildRunningKickSession } from '../../../test/trackBuilders';
import { fireDeleteAction, renderTool } from '../../../test/trackScreens';
import { KickHistoryRow } from '../../components/track/kicks/KickHistoryRow';
import { MINUTE_MS } from '../../domain/timeSpan';

const CALL_NOW = /fewer, weaker or different from usual, call now, whatever the count/;
const TIMEOUT_ADVICE = /only 7 movements in 2 hours. Call your midwife or maternity unit now/;

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.restoreAllMocks());

it('repeats the advice to call when a count is finished below 10', async () => {
  await renderTool('Kicks', { runningKickSession: buildRunningKickSession(12, 6) });
  expect(screen.getByText(CALL_NOW)).toBeOnTheScreen();
  await pressButton('Finish');
  expect(screen.getByText('6 kicks in 12 min, saved to your history.')).toBeOnTheScreen();
  expect(screen.getByText(CALL_NOW)).toBeOnTheScreen();
});

it.each([
  [195, 1],
  [196, 0],
])('on day %i shows %i notices that counts are unreliable', async (day, expectedCount) => {
  await renderTool('Kicks', { pregnancies: [buildPregnancy(day)] });
  expect(screen.queryAllByText(/^Counts are unreliable/)).toHaveLength(expectedCount);
});

it('plays a haptic for a counted kick and none for an ignored one', async () => {
  const { haptics } = await renderTool('Kicks', {
    runningKickSession: buildRunningKickSession(1, 0),
  });
  haptics.play.mockClear();
  await pressButton('Kick');
  await pressButton('Kick');
  expect(haptics.play.mock.calls).toEqual([['medium']]);
});

it('undoes the last kick', async () => {
  await renderTool('Kicks', { runningKickSession: buildRunningKickSession(1, 4) });
  await pressButton('Undo last kick');
  expect(screen.getByText('3 of 10')).toBeOnTheScreen();
});

it('announces the count after Undo', async () => {
  await renderTool('Kicks', { runningKickSession: buildRunningKickSession(1, 4) });
  await pressButton('Undo last kick');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('3 kicks');
});

it('keeps the screen awake only during a count', async () => {
  const { keepAwake } = await renderTool('Kicks');
  expect(keepAwake.activate).not.toHaveBeenCalled();
  await pressButton('Start');
  expect(keepAwake.activate).toHaveBeenCalledTimes(1);
  await pressButton('Finish');
  expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
});

it('shows 6:00 elapsed after the phone is locked for 5 minutes at 1:00', async () => {
  const { lifecycle } = await renderTool('Kicks', {
    runningKickSession: buildRunningKickSession(1, 2),
  });
  jest.setSystemTime(NOW.getTime() + 5 * MINUTE_MS);
  act(() => lifecycle.emit(true));
  expect(screen.getByLabelText('6:00')).toBeOnTheScreen();
});

it('deletes a count by accessibility action, and restores it on Undo', async () => {
  const kickSessions = [buildKickSession(60)];
  const { storage } = await renderTool('Kicks', { kickSessions });
  await fireDeleteAction('10 kicks in 18 min, Today, 08:00');
  expect(storage.getStored('kickSessions')).toEqual([]);
  await pressButton('Undo');
  expect(storage.getStored('kickSessions')).toEqual(kickSessions);
});

it('renders no history row on a kick or a clock tick, with 3,000 counts stored', async () => {
  const renderRow = jest.spyOn(KickHistoryRow, 'type');
  await renderTool('Kicks', {
    kickSessions: Array.from({ length: 3_000 }, (_, index) => buildKickSession(60 * (index + 1))),
    runningKickSession: buildRunningKickSession(1, 2),
  });
  expect(renderRow).toHaveBeenCalledTimes(8);
  renderRow.mockClear();
  await pressButton('Kick');
  await advanceTime(2_000);
  expect(screen.getByText('3 of 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('1:02')).toBeOnTheScreen();
  expect(renderRow).not.toHaveBeenCalled();
});

it('shows only the history after the pregnancy has ended', async () => {
  await renderTool('Kicks', {
    pregnancies: [buildEndedPregnancy(206, 'loss')],
    kickSessions: [buildKickSession(60)],
  });
  expect(screen.getByText('10 kicks')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start' })).not.toBeOnTheScreen();
  expect(screen.queryByText(CALL_NOW)).not.toBeOnTheScreen();
});

it('moves a running count to the history when the pregnancy has ended', async () => {
  const { storage } = await renderTool('Kicks', {
    pregnancies: [buildEndedPregnancy(206, 'birth')],
    runningKickSession: buildRunningKickSession(5, 4),
  });
  expect(screen.getByLabelText('4 kicks in 5 min, Today, 08:55')).toBeOnTheScreen();
  expect(storage.getStored('runningKickSession')).toBeNull();
});

describe('the 2-hour advice', () => {
  async function renderHome(sessionMinutes: number) {
    const services = createFakeServices({
      pregnancies: [buildPregnancy(206)],
      runningKickSession: buildRunningKickSession(sessionMinutes, 7),
    });
    return { services, view: await renderApp(services) };
  }

  it('appears over another screen when the limit passes', async () => {
    await renderHome(119.99);
    expect(screen.queryByText(TIMEOUT_ADVICE)).not.toBeOnTheScreen();
    await advanceTime(600);
    expect(screen.getByText(TIMEOUT_ADVICE)).toBeOnTheScreen();
  });

  it('appears on foreground when the limit passed in the background', async () => {
    const { services } = await renderHome(30);
    jest.setSystemTime(NOW.getTime() + 100 * MINUTE_MS);
    await act(async () => services.lifecycle.emit(true));
    expect(screen.getByText(TIMEOUT_ADVICE)).toBeOnTheScreen();
  });

  it('survives a back press and a restart until it is acknowledged', async () => {
    const { services, view } = await renderHome(180);
    await act(async () => services.backButton.emitToLatest());
    view.unmount();
    await renderApp(services);
    expect(screen.getByText(TIMEOUT_ADVICE)).toBeOnTheScreen();
    await pressButton('I understand');
    expect(screen.queryByText(TIMEOUT_ADVICE)).not.toBeOnTheScreen();
    expect(services.storage.getStored('kickAdvice')).toBeNull();
  });
});
