import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getRoutines, type Routine } from '../../content/routines';
import { suggestRoutine } from '../../domain/exerciseSession';
import type { Playback } from '../../domain/routinePlayback';
import { useAppSelector } from '../../hooks/useStore';
import { selectLastFinishedTimes } from '../../store/exercise/exerciseSessionsSlice';
import { selectExerciseStage } from '../../store/exercise/selectExerciseStage';
import { createThemedStyles, spacing } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { FullMoon } from '../ui/FullMoon';
import { HeroGlow } from '../ui/HeroGlow';
import { HeroSection } from '../ui/HeroSection';
import { Icon } from '../ui/Icon';
import { InlineNotice } from '../ui/InlineNotice';
import { StarField } from '../ui/StarField';
import { FooterLayout } from './FooterLayout';
import { RoutineCard } from './RoutineCard';
import { SectionHeading } from './SectionHeading';
import { SessionStats } from './SessionStats';

interface RoutineSummaryProps {
  routine: Routine;
  playback: Playback;
  onOpenRoutine(routineId: string): void;
  onDone(): void;
}

const MOON_DIAMETER = 180;

/** Shown once a routine has reached its end. */
export function RoutineSummary({
  routine,
  playback,
  onOpenRoutine,
  onDone,
}: RoutineSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const stage = useAppSelector(selectExerciseStage);
  const lastFinishedTimes = useAppSelector(selectLastFinishedTimes);
  const otherRoutines = getRoutines(routine.level, stage).filter(({ id }) => id !== routine.id);
  const suggestion = suggestRoutine(otherRoutines, lastFinishedTimes);
  const message = t('exercise.finished.message', { name: routine.name });

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <FooterLayout footer={<ActionButton label={t('common.done')} onPress={onDone} />}>
      <View style={[styles.statusBarFill, { height: insets.top }]} />
      <ScrollView>
        <HeroSection>
          <View style={styles.artwork}>
            <HeroGlow diameter={MOON_DIAMETER * 1.6} />
            <StarField height={MOON_DIAMETER} />
            <View>
              <FullMoon diameter={MOON_DIAMETER} />
            </View>
            <View style={[StyleSheet.absoluteFill, styles.check]}>
              <Icon name="check" color="heroAccent" size={96} />
            </View>
          </View>
          <View style={styles.titles}>
            <AppText role="heading" variant="display" color="onHero" align="center">
              {t('exercise.finished.title')}
            </AppText>
            <AppText variant="bodyLarge" color="onHeroMuted" align="center">
              {message}
            </AppText>
          </View>
        </HeroSection>
        <View style={styles.page}>
          <SessionStats playback={playback} />
          <InlineNotice
            message={t('exercise.finished.aftercare')}
            tone="success"
            icon="cup-water"
          />
          {suggestion && (
            <>
              <SectionHeading title={t('exercise.finished.nextTime')} />
              <RoutineCard routine={suggestion} onPress={() => onOpenRoutine(suggestion.id)} />
            </>
          )}
        </View>
      </ScrollView>
    </FooterLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  statusBarFill: { backgroundColor: colors.heroStart },
  artwork: { alignItems: 'center', marginTop: 48, marginBottom: spacing.gutter },
  check: { alignItems: 'center', justifyContent: 'center' },
  titles: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  page: { gap: spacing.md, paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
}));
