import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Routine, RoutineStage } from '../../content/routines';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { formatTimer } from '../../i18n/dateText';
import {
  safetyNoteConfirmed,
  selectIsSafetyNoteConfirmed,
} from '../../store/exercise/exerciseSafetySlice';
import { selectExerciseStage } from '../../store/exercise/selectExerciseStage';
import { spacing } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { GroupedList } from '../ui/GroupedList';
import { IconTile } from '../ui/IconTile';
import { InlineNotice } from '../ui/InlineNotice';
import { ListRow } from '../ui/ListRow';
import { MedicalDisclaimer } from '../ui/MedicalDisclaimer';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollScreen } from '../ui/ScrollScreen';
import { FooterLayout } from './FooterLayout';
import { PoseImage } from './PoseImage';
import { RoutineDetails } from './RoutineDetails';
import { SafetyNoteSheet } from './SafetyNoteSheet';

interface RoutineOverviewProps {
  routine: Routine;
  safetyStage: RoutineStage;
  /** Called only once the safety note has been confirmed. */
  onStart(): void;
}

/** Small enough that the summary's cautions show under the picture without scrolling. */
const IMAGE_WIDTH_PER_WINDOW_HEIGHT = 0.3;

export function RoutineOverview({
  routine,
  safetyStage,
  onStart,
}: RoutineOverviewProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const window = useWindowDimensions();
  const stage = useAppSelector(selectExerciseStage);
  const isNoteConfirmed = useAppSelector(selectIsSafetyNoteConfirmed);
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const openNote = (): void => setIsNoteOpen(true);
  const stageName = t(`exercise.stages.${stage === 'recovery' ? stage : routine.routineStage}`);

  function confirmNote(): void {
    dispatch(safetyNoteConfirmed());
    onStart();
  }

  return (
    <FooterLayout
      footer={
        <ActionButton
          label={t('exercise.overview.start')}
          icon="play"
          onPress={isNoteConfirmed ? onStart : openNote}
        />
      }
    >
      <ScrollScreen
        header={
          <ScreenHeader
            title={routine.name}
            subtitle={`${t(`exercise.levels.${routine.level}`)} · ${stageName}`}
          />
        }
      >
        {routine.routineStage !== safetyStage && (
          <InlineNotice
            message={t(`exercise.overview.otherStageWarnings.${routine.routineStage}`)}
            tone="warning"
            icon="alert-outline"
          />
        )}
        <View style={styles.picture}>
          <PoseImage
            imageKey={routine.image}
            width={window.height * IMAGE_WIDTH_PER_WINDOW_HEIGHT}
          />
        </View>
        <View style={styles.summary}>
          <RoutineDetails routine={routine} />
          <AppText variant="bodyLarge">{routine.summary}</AppText>
        </View>
        <GroupedList>
          <ListRow
            title={t('exercise.overview.equipment')}
            subtitle={routine.equipment.join(', ')}
            leading={<IconTile icon="bag-personal-outline" />}
          />
          <ListRow
            title={t('exercise.safety.title')}
            subtitle={t('exercise.safety.link')}
            leading={<IconTile icon="shield-check" tone="success" />}
            onPress={openNote}
          />
        </GroupedList>
        <GroupedList title={t('exercise.overview.steps')}>
          {routine.steps.map(({ order, title, image, durationSec }) => (
            <ListRow
              key={order}
              title={title}
              value={formatTimer(durationSec)}
              leading={<PoseImage imageKey={image} width={56} />}
            />
          ))}
        </GroupedList>
        <MedicalDisclaimer />
      </ScrollScreen>
      {isNoteOpen && (
        <SafetyNoteSheet
          stage={safetyStage}
          onConfirm={confirmNote}
          onClose={() => setIsNoteOpen(false)}
        />
      )}
    </FooterLayout>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center' },
  summary: { gap: spacing.xs, marginBottom: spacing.xs },
});
