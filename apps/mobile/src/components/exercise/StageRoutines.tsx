import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type ExerciseStage,
  getRoutines,
  type Routine,
  type RoutineLevel,
} from '../../content/routines';
import { suggestRoutine } from '../../domain/exerciseSession';
import { useAppSelector } from '../../hooks/useStore';
import { selectLastFinishedTimes } from '../../store/exercise/exerciseSessionsSlice';
import { RoutineCard } from './RoutineCard';
import { SectionHeading } from './SectionHeading';
import { SuggestedRoutineCard } from './SuggestedRoutineCard';

interface StageRoutinesProps {
  level: RoutineLevel;
  stage: ExerciseStage;
  /** Leads with the routine that was done least recently. */
  hasSuggestion: boolean;
}

export function StageRoutines({ level, stage, hasSuggestion }: StageRoutinesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastFinishedTimes = useAppSelector(selectLastFinishedTimes);
  const routines = getRoutines(level, stage);
  const suggestion = hasSuggestion ? suggestRoutine(routines, lastFinishedTimes) : undefined;
  const openRoutine = ({ id }: Routine): void =>
    navigation.navigate('RoutinePlayer', { routineId: id });
  return (
    <>
      <SectionHeading title={t(`exercise.stages.${stage}`)} />
      {suggestion && (
        <SuggestedRoutineCard routine={suggestion} onPress={() => openRoutine(suggestion)} />
      )}
      {routines
        .filter((routine) => routine !== suggestion)
        .map((routine) => (
          <RoutineCard key={routine.id} routine={routine} onPress={() => openRoutine(routine)} />
        ))}
    </>
  );
}
