import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Image,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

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

/** In a shorter window, measured in text-scaled points, the ring moves up beside the picture. */
const COMPACT_WINDOW_HEIGHT = 740;

export function StepView({ step, nextStep, playback }: StepViewProps): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const { title, instruction, image } = step;
  const isCompact = window.height / window.fontScale < COMPACT_WINDOW_HEIGHT;
  const ring = <CountdownRing playback={playback} isCompact={isCompact} />;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      t('exercise.player.stepAnnouncement', { title, instruction }),
    );
  }, [t, title, instruction]);

  return (
    // It holds no control, so it needs its own focus for a keyboard to scroll it.
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <View style={styles.pictureRow}>
        <View style={styles.picture}>
          <Image
            aria-hidden
            source={getContentImage(image)}
            resizeMode="contain"
            style={styles.image}
          />
        </View>
        {isCompact && ring}
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText align="center" style={styles.instruction}>
        {instruction}
      </AppText>
      {!isCompact && ring}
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
  pictureRow: {
    flexGrow: 1,
    alignSelf: 'stretch',
    minHeight: 120,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  picture: { flex: 1, alignSelf: 'stretch' },
  image: { position: 'absolute', width: '100%', height: '100%' },
  // Reserving three lines keeps the picture and the ring still from step to step.
  instruction: {
    minHeight: typography.body.lineHeight * 3,
    marginTop: -spacing.xs,
    marginBottom: spacing.sm,
  },
});
