import {
  completeStep,
  getRemainingFraction,
  getRemainingMs,
  isFinished,
  isPaused,
  pausePlayback,
  resumePlayback,
  skipStep,
  startPlayback,
} from './routinePlayback';

const playback = startPlayback([{ durationSec: 40 }, { durationSec: 60 }], 0);

it('counts down from the deadline', () => {
  expect(getRemainingMs(playback, 10_000)).toBe(30_000);
  expect(getRemainingFraction(playback, 10_000)).toBe(0.75);
});

it('stops counting at zero', () => {
  expect(getRemainingMs(playback, 50_000)).toBe(0);
});

it('holds the remaining time while paused', () => {
  const paused = pausePlayback(playback, 10_000);
  expect(getRemainingMs(pausePlayback(paused, 20_000), 500_000)).toBe(30_000);
});

it('resumes from the time that was left', () => {
  const resumed = resumePlayback(pausePlayback(playback, 10_000), 500_000);
  expect(getRemainingMs(resumed, 505_000)).toBe(25_000);
});

it('never gains time when read with a time from before it resumed', () => {
  const resumed = resumePlayback(pausePlayback(playback, 10_000), 500_000);
  expect(getRemainingMs(resumed, 499_000)).toBe(30_000);
});

it('gives the next step its full duration after a late timer', () => {
  expect(getRemainingMs(completeStep(playback, 90_000), 90_000)).toBe(60_000);
});

it('counts the time played in a skipped step, but not the step', () => {
  expect(skipStep(playback, 15_000)).toMatchObject({ completedSteps: 0, playedMs: 15_000 });
});

it('stays paused after a skip', () => {
  expect(isPaused(skipStep(pausePlayback(playback, 1_000), 2_000))).toBe(true);
});

it('finishes after the last step only', () => {
  const onLastStep = completeStep(playback, 40_000);
  const afterLastStep = completeStep(onLastStep, 100_000);
  expect([isFinished(onLastStep), isFinished(afterLastStep)]).toEqual([false, true]);
  expect(afterLastStep).toMatchObject({ completedSteps: 2, playedMs: 100_000 });
});
