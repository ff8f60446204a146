import type { ExerciseStage } from '../../content/routines';
import { selectCurrentPregnancy } from '../pregnanciesSlice';
import type { RootState } from '../rootReducer';

export function selectExerciseStage(state: RootState): ExerciseStage {
  const pregnancy = selectCurrentPregnancy(state);
  if (pregnancy?.pregnancyStatus !== 'ended') {
    return 'pregnancy';
  }
  return pregnancy.endReason === 'birth' ? 'afterBirth' : 'recovery';
}
