import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp } from '../../domain/clamp';
import { getRemainingFraction, type Playback } from '../../domain/routinePlayback';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { COMPACT_FONT_SCALE_LIMIT, createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../ui/AppText';

interface PlayerHeaderProps {
  routineName: string;
  playback: Playback;
}

export function PlayerHeader({ routineName, playback }: PlayerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { stepIndex, stepDurationsMs } = playback;
  const progressInSteps = stepIndex + 1 - getRemainingFraction(playback, useCurrentTime(1000));
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="subheading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.name}
        >
          {routineName}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {t('exercise.player.stepNumber', {
            number: stepIndex + 1,
            total: stepDurationsMs.length,
          })}
        </AppText>
      </View>
      <View aria-hidden style={styles.segments}>
        {stepDurationsMs.map((_durationMs, index) => (
          <View key={index} style={styles.segment}>
            <View
              style={[styles.fill, { width: `${clamp(progressInSteps - index, 0, 1) * 100}%` }]}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  titles: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.accentSoft,
  },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
