import { clamp } from './clamp';

/** The progress through a routine. Every `now` and `deadline` is in epoch milliseconds. */
export interface Playback {
  stepDurationsMs: readonly number[];
  /** Equals the number of steps once the routine is finished. */
  stepIndex: number;
  /** The steps whose countdown reached zero. */
  completedSteps: number;
  /** The time played in the steps before `stepIndex`, skipped ones included. */
  playedMs: number;
  /** The time that the step had left when it was last started, paused or resumed. */
  remainingMs: number;
  /** When the step's countdown reaches zero. Null while paused. */
  deadline: number | null;
}

export function startPlayback(steps: readonly { durationSec: number }[], now: number): Playback {
  const stepDurationsMs = steps.map(({ durationSec }) => durationSec * 1000);
  const remainingMs = stepDurationsMs[0] ?? 0;
  return {
    stepDurationsMs,
    stepIndex: 0,
    completedSteps: 0,
    playedMs: 0,
    remainingMs,
    deadline: now + remainingMs,
  };
}

export function pausePlayback(playback: Playback, now: number): Playback {
  return { ...playback, remainingMs: getRemainingMs(playback, now), deadline: null };
}

export function resumePlayback(playback: Playback, now: number): Playback {
  return { ...playback, deadline: playback.deadline ?? now + playback.remainingMs };
}

/** Moves to the next step, which gets its full duration however late `now` is. A pause persists. */
export function skipStep(playback: Playback, now: number): Playback {
  const stepIndex = playback.stepIndex + 1;
  const remainingMs = playback.stepDurationsMs[stepIndex] ?? 0;
  return {
    ...playback,
    stepIndex,
    playedMs: playback.playedMs + getStepDurationMs(playback) - getRemainingMs(playback, now),
    remainingMs,
    deadline: isPaused(playback) ? null : now + remainingMs,
  };
}

/** As `skipStep`, but counts the step as completed. */
export function completeStep(playback: Playback, now: number): Playback {
  return { ...skipStep(playback, now), completedSteps: playback.completedSteps + 1 };
}

export function getRemainingMs({ deadline, remainingMs }: Playback, now: number): number {
  return deadline === null ? remainingMs : clamp(deadline - now, 0, remainingMs);
}

/** Falls from 1 to 0 during a step. */
export function getRemainingFraction(playback: Playback, now: number): number {
  return getRemainingMs(playback, now) / getStepDurationMs(playback);
}

export function isPaused({ deadline }: Playback): boolean {
  return deadline === null;
}

export function isFinished({ stepIndex, stepDurationsMs }: Playback): boolean {
  return stepIndex >= stepDurationsMs.length;
}

function getStepDurationMs({ stepIndex, stepDurationsMs }: Playback): number {
  return stepDurationsMs[stepIndex] ?? 0;
}
