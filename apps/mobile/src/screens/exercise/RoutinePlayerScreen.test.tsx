import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildPregnancy, NOW } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { advanceTime, openTab, pressButton, renderApp } from '../../../test/renderApp';
import { getRoutine } from '../../content/routines';

const { steps } = getRoutine('breathe-and-unwind');
const FIRST_STEP_MS = steps[0]!.durationSec * 1000;

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function startRoutine(isNoteConfirmed = true) {
  const services = createFakeServices({
    pregnancies: [buildPregnancy(143)],
    exerciseSafety: { isNoteConfirmed },
  });
  await renderApp(services);
  await openTab('Exercise');
  await pressButton('Start Breathe and unwind');
  await pressButton('Start routine');
  return services;
}

describe('the safety note', () => {
  it('starts the routine and is stored when confirmed', async () => {
    const { storage } = await startRoutine(false);
    await pressButton('I understand, let’s start');
    expect(screen.getByText('Step 1 of 6')).toBeOnTheScreen();
    expect(storage.getStored('exerciseSafety')).toEqual({ isNoteConfirmed: true });
  });

  it('is shown again after it was declined', async () => {
    await startRoutine(false);
    await pressButton('Not now');
    await pressButton('Start routine');
    expect(screen.getByRole('button', { name: 'I understand, let’s start' })).toBeOnTheScreen();
  });
});

it('moves to the next step with a haptic cue at the deadline', async () => {
  const { haptics } = await startRoutine();
  haptics.play.mockClear();
  await advanceTime(FIRST_STEP_MS - 1_000);
  expect(screen.getByRole('timer', { name: '0:01' })).toBeOnTheScreen();
  await advanceTime(1_000);
  expect(screen.getByText(steps[1]!.instruction)).toBeOnTheScreen();
  expect(haptics.play.mock.calls).toEqual([['light']]);
});

it('saves one finished session that does not count skipped steps', async () => {
  const { storage } = await startRoutine();
  await advanceTime(FIRST_STEP_MS);
  for (let stepIndex = 1; stepIndex < steps.length; stepIndex++) {
    await pressButton('Skip');
  }
  expect(storage.getStored('exerciseSessions')).toEqual([
    {
      id: expect.any(String),
      routineId: 'breathe-and-unwind',
      startedAt: NOW.toISOString(),
      completedSteps: 1,
      finished: true,
    },
  ]);
});

it('saves an unfinished session when stopped', async () => {
  const { storage } = await startRoutine();
  await advanceTime(FIRST_STEP_MS);
  await pressButton('Stop');
  await pressButton('Stop routine');
  expect(storage.getStored('exerciseSessions')).toMatchObject([
    { completedSteps: 1, finished: false },
  ]);
  expect(screen.getByRole('button', { name: 'Start Breathe and unwind' })).toBeOnTheScreen();
});

it('saves an unfinished session when the widget’s link closes the player', async () => {
  const { storage } = await startRoutine();
  await advanceTime(FIRST_STEP_MS);
  const handleUrl = jest.mocked(Linking.addEventListener).mock.lastCall![1];
  await act(async () => handleUrl({ url: 'tenmoons://home' }));
  await advanceTime(0);
  expect(storage.getStored('exerciseSessions')).toMatchObject([
    { completedSteps: 1, finished: false },
  ]);
});

it('disables the back swipe only while playing', async () => {
  const getLockedScreens = () => screen.UNSAFE_queryAllByProps({ gestureEnabled: false });
  await startRoutine(false);
  const lockedCount = getLockedScreens().length;
  await pressButton('I understand, let’s start');
  expect(getLockedScreens().length).toBeGreaterThan(lockedCount);
});

it('pauses when the app leaves the foreground, and stays paused on return', async () => {
  const { lifecycle } = await startRoutine();
  await advanceTime(5_000);
  act(() => lifecycle.emit(false));
  await advanceTime(FIRST_STEP_MS);
  act(() => lifecycle.emit(true));
  expect(screen.getByRole('timer', { name: '0:40' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

it('keeps the screen awake only while playing', async () => {
  const { keepAwake } = await startRoutine();
  expect(keepAwake.activate).toHaveBeenCalledTimes(1);
  expect(keepAwake.deactivate).not.toHaveBeenCalled();
  await pressButton('Pause');
  expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
});

it('holds the countdown while the back button’s stop question is open', async () => {
  const { backButton } = await startRoutine();
  act(() => backButton.emitToLatest());
  await advanceTime(10_000);
  await pressButton('Keep going');
  await advanceTime(1_000);
  expect(screen.getByRole('timer', { name: '0:44' })).toBeOnTheScreen();
});

it('shows the stop signs in one tap', async () => {
  await startRoutine();
  await pressButton('Stop signs');
  expect(screen.getByText('Bleeding or leaking fluid')).toBeOnTheScreen();
});
