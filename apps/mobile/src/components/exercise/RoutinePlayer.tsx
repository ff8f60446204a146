import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useState } from 'react';

import type { Routine, RoutineStage } from '../../content/routines';
import { isPaused, type Playback } from '../../domain/routinePlayback';
import { useRoutinePlayback } from '../../hooks/useRoutinePlayback';
import { useServices } from '../../hooks/useServices';
import { FooterLayout } from './FooterLayout';
import { PlayerControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';
import { PlayerSafetyLinks } from './PlayerSafetyLinks';
import { StepView } from './StepView';
import { StopQuestionSheet } from './StopQuestionSheet';
import { StopSignsSheet } from './StopSignsSheet';

interface RoutinePlayerProps {
  routine: Routine;
  safetyStage: RoutineStage;
  onFinish(playback: Playback): void;
  /** Called when the screen closes before the end, by Stop or by the widget's link. */
  onStop(playback: Playback): void;
}

type SheetName = 'stopQuestion' | 'stopSigns';

export function RoutinePlayer({
  routine: { name, steps },
  safetyStage,
  onFinish,
  onStop,
}: RoutinePlayerProps): ReactElement {
  const navigation = useNavigation();
  const { backButton } = useServices();
  const { playback, pause, resume, skip } = useRoutinePlayback(steps, onFinish);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const step = steps[playback.stepIndex];
  const closeSheet = (): void => setSheetName(null);

  const openSheet = useCallback(
    (nextSheetName: SheetName) => {
      pause();
      setSheetName(nextSheetName);
    },
    [pause],
  );

  useFocusEffect(
    useCallback(
      () => backButton.subscribe(() => openSheet('stopQuestion')),
      [backButton, openSheet],
    ),
  );

  useEffect(
    () => navigation.addListener('beforeRemove', () => onStop(playback)),
    [navigation, onStop, playback],
  );

  const footer = (
    <>
      <PlayerControls
        isPaused={isPaused(playback)}
        onStop={() => openSheet('stopQuestion')}
        onTogglePause={isPaused(playback) ? resume : pause}
        onSkip={skip}
      />
      <PlayerSafetyLinks onOpenStopSigns={() => openSheet('stopSigns')} />
    </>
  );
  return (
    <FooterLayout footer={footer}>
      <PlayerHeader routineName={name} playback={playback} />
      {step && (
        <StepView step={step} nextStep={steps[playback.stepIndex + 1]} playback={playback} />
      )}
      {sheetName === 'stopSigns' && <StopSignsSheet stage={safetyStage} onClose={closeSheet} />}
      {sheetName === 'stopQuestion' && (
        <StopQuestionSheet
          completedSteps={playback.completedSteps}
          stepCount={steps.length}
          onResume={() => {
            closeSheet();
            resume();
          }}
          onStop={() => {
            closeSheet();
            navigation.goBack();
          }}
          onClose={closeSheet}
        />
      )}
    </FooterLayout>
  );
}
