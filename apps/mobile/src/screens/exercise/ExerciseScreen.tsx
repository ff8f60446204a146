import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StageRoutines } from '../../components/exercise/StageRoutines';
import { MedicalDisclaimer } from '../../components/ui/MedicalDisclaimer';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { LISTED_STAGES, ROUTINE_LEVELS, type RoutineLevel } from '../../content/routines';
import { useAppSelector } from '../../hooks/useStore';
import { selectExerciseStage } from '../../store/exercise/selectExerciseStage';

export function ExerciseScreen(): ReactElement {
  const { t } = useTranslation();
  const currentStage = useAppSelector(selectExerciseStage);
  const [level, setLevel] = useState<RoutineLevel>('basic');
  // After a pregnancy the higher levels wait for a check-up, whose date the app does not know.
  const isSuitableToday = currentStage === 'pregnancy' || level === 'basic';
  return (
    <ScrollScreen
      header={
        <ScreenHeader variant="tab" title={t('exercise.title')} subtitle={t('exercise.subtitle')} />
      }
    >
      <SegmentedControl
        label={t('exercise.levelLabel')}
        options={ROUTINE_LEVELS.map((value) => ({ value, label: t(`exercise.levels.${value}`) }))}
        value={level}
        onChange={setLevel}
      />
      {LISTED_STAGES[currentStage].map((stage) => (
        <StageRoutines
          key={stage}
          level={level}
          stage={stage}
          hasSuggestion={stage === currentStage && isSuitableToday}
        />
      ))}
      <MedicalDisclaimer />
    </ScrollScreen>
  );
}
