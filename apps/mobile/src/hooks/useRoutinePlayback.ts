import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { RoutineStep } from '../content/routines';
import {
  completeStep,
  isFinished,
  isPaused,
  pausePlayback,
  type Playback,
  resumePlayback,
  skipStep,
  startPlayback,
} from '../domain/routinePlayback';
import { useKeepAwake } from './useKeepAwake';
import { useServices } from './useServices';

interface PlaybackControls {
  playback: Playback;
  pause(): void;
  resume(): void;
  skip(): void;
}

/**
 * Plays `steps` from the moment the caller mounts, and pauses when the app leaves the foreground
 * or the screen loses focus. The caller must unmount when `onFinish` is called.
 */
export function useRoutinePlayback(
  steps: readonly RoutineStep[],
  onFinish: (playback: Playback) => void,
): PlaybackControls {
  const { haptics, lifecycle } = useServices();
  const [playback, setPlayback] = useState(() => startPlayback(steps, Date.now()));

  const pause = useCallback(() => {
    const now = Date.now();
    setPlayback((current) => pausePlayback(current, now));
  }, []);

  function changeStep(nextPlayback: Playback): void {
    if (isFinished(nextPlayback)) {
      haptics.play('success');
      onFinish(nextPlayback);
    } else {
      haptics.play('light');
      setPlayback(nextPlayback);
    }
  }

  const handleDeadline = useEffectEvent(() => changeStep(completeStep(playback, Date.now())));

  useEffect(() => {
    if (playback.deadline === null) {
      return undefined;
    }
    const timer = setTimeout(() => handleDeadline(), playback.deadline - Date.now());
    return () => clearTimeout(timer);
  }, [playback.deadline]);

  useEffect(
    () =>
      lifecycle.subscribe((isForeground) => {
        if (!isForeground) {
          pause();
        }
      }),
    [lifecycle, pause],
  );

  // A focus effect's cleanup runs on blur.
  useFocusEffect(useCallback(() => pause, [pause]));
  useKeepAwake(!isPaused(playback));

  return {
    playback,
    pause,
    resume: () => setPlayback(resumePlayback(playback, Date.now())),
    skip: () => changeStep(skipStep(playback, Date.now())),
  };
}
