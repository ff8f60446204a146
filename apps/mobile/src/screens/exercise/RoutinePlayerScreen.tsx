import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useState } from 'react';

import { RoutineOverview } from '../../components/exercise/RoutineOverview';
import { RoutinePlayer } from '../../components/exercise/RoutinePlayer';
import { RoutineSummary } from '../../components/exercise/RoutineSummary';
import { getRoutine } from '../../content/routines';
import { type Timestamp, toTimestamp } from '../../domain/calendarDate';
import { isFinished, type Playback } from '../../domain/routinePlayback';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RootStackParamList } from '../../navigators/routes';
import { exerciseSessionEnded } from '../../store/exercise/exerciseSessionsSlice';
import { selectExerciseStage } from '../../store/exercise/selectExerciseStage';

type RoutinePlayerScreenProps = NativeStackScreenProps<RootStackParamList, 'RoutinePlayer'>;

type Phase =
  | { name: 'overview' }
  | { name: 'playing'; startedAt: Timestamp }
  | { name: 'finished'; playback: Playback };

export function RoutinePlayerScreen({ route, navigation }: RoutinePlayerScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [phase, setPhase] = useState<Phase>({ name: 'overview' });
  const routine = getRoutine(route.params.routineId);
  // The warning signs follow the user's own stage, whichever stage the routine is for.
  const safetyStage =
    useAppSelector(selectExerciseStage) === 'pregnancy' ? 'pregnancy' : 'afterBirth';

  // While playing, iOS's back swipe would skip the stop question.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: phase.name !== 'playing' });
  }, [navigation, phase.name]);

  function saveSession(startedAt: Timestamp, playback: Playback): void {
    dispatch(
      exerciseSessionEnded({
        routineId: routine.id,
        startedAt,
        completedSteps: playback.completedSteps,
        finished: isFinished(playback),
      }),
    );
  }

  switch (phase.name) {
    case 'overview':
      return (
        <RoutineOverview
          routine={routine}
          safetyStage={safetyStage}
          onStart={() => {
            haptics.play('light');
            setPhase({ name: 'playing', startedAt: toTimestamp(Date.now()) });
          }}
        />
      );
    case 'playing':
      return (
        <RoutinePlayer
          routine={routine}
          safetyStage={safetyStage}
          onFinish={(playback) => {
            saveSession(phase.startedAt, playback);
            setPhase({ name: 'finished', playback });
          }}
          onStop={(playback) => saveSession(phase.startedAt, playback)}
        />
      );
    case 'finished':
      return (
        <RoutineSummary
          routine={routine}
          playback={phase.playback}
          onOpenRoutine={(routineId) => navigation.replace('RoutinePlayer', { routineId })}
          onDone={navigation.goBack}
        />
      );
  }
}
