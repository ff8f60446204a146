import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Routine } from '../../content/routines';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { TonalCard } from '../ui/TonalCard';
import { PoseImage } from './PoseImage';
import { RoutineDetails } from './RoutineDetails';

interface SuggestedRoutineCardProps {
  routine: Routine;
  onPress(): void;
}

/** The part of the window's width that the gutters, the padding and the text need. */
const RESERVED_WIDTH = 212;
const MAX_IMAGE_WIDTH = 220;

export function SuggestedRoutineCard({
  routine,
  onPress,
}: SuggestedRoutineCardProps): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  return (
    <TonalCard tone="accent" style={styles.card}>
      <View style={styles.text}>
        <AppText variant="overline" color="accent">
          {t('exercise.tryToday')}
        </AppText>
        <AppText variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {routine.name}
        </AppText>
        <RoutineDetails routine={routine} />
        <ActionButton
          label={t('exercise.start')}
          accessibilityLabel={t('exercise.startNamed', { name: routine.name })}
          icon="play"
          isCompact
          style={styles.button}
          onPress={onPress}
        />
      </View>
      <PoseImage
        imageKey={routine.image}
        width={Math.min(window.width - RESERVED_WIDTH, MAX_IMAGE_WIDTH)}
      />
    </TonalCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
  button: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
