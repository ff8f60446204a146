import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Playback } from '../../domain/routinePlayback';
import { MINUTE_MS } from '../../domain/timeSpan';
import { useAppSelector } from '../../hooks/useStore';
import { selectFinishedCountThisWeek } from '../../store/exercise/exerciseSessionsSlice';
import { COMPACT_FONT_SCALE_LIMIT, createThemedStyles, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function SessionStats({ playback }: { playback: Playback }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const finishedCount = useAppSelector(selectFinishedCountThisWeek);
  const stats = [
    {
      value: t('exercise.minutes', { count: Math.round(playback.playedMs / MINUTE_MS) }),
      label: t('exercise.finished.moving'),
    },
    {
      value: t('exercise.finished.stepCount', {
        completed: playback.completedSteps,
        total: playback.stepDurationsMs.length,
      }),
      label: t('exercise.finished.steps'),
    },
    { value: String(finishedCount), label: t('exercise.finished.thisWeek') },
  ];
  return (
    <Card style={styles.card}>
      {stats.map(({ value, label }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.divider]}>
          <AppText
            variant="heading"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {value}
          </AppText>
          <AppText
            variant="caption"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  stat: { flex: 1 },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.outline },
}));
