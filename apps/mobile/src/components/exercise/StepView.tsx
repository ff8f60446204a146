import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Image, ScrollView, StyleSheet, View } from 'react-native';

import { getContentImage } from '../../content/images';
import type { RoutineStep } from '../../content/routines';
import type { Playback } from '../../domain/routinePlayback';
import { spacing, typography } from '../../theme';
import { AppText } from '../ui/AppText';
import { CountdownRing } from './CountdownRing';

interface StepViewProps {
  step: RoutineStep;
  nextStep: RoutineStep | undefined;
  playback: Playback;
}

export function StepView({ step, nextStep, playback }: StepViewProps): ReactElement {
  const { t } = useTranslation();
  const { title, instruction, image } = step;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      t('exercise.player.stepAnnouncement', { title, instruction }),
    );
  }, [t, title, instruction]);

  return (
    // It holds no control, so it needs its own focus for a keyboard to scroll it.
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <View style={styles.picture}>
        <Image
          aria-hidden
          source={getContentImage(image)}
          resizeMode="contain"
          style={styles.image}
        />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText align="center" style={styles.instruction}>
        {instruction}
      </AppText>
      <CountdownRing playback={playback} />
      <AppText variant="caption" align="center">
        {nextStep
          ? t('exercise.player.upNext', { title: nextStep.title })
          : t('exercise.player.lastStep')}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  picture: { flexGrow: 1, alignSelf: 'stretch', minHeight: 110 },
  image: { position: 'absolute', width: '100%', height: '100%' },
  // Reserving three lines keeps the picture and the ring still from step to step.
  instruction: { minHeight: typography.body.lineHeight * 3 },
});
