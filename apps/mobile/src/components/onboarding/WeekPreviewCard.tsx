import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getWeekImages } from '../../content/weeks';
import type { CalendarDate } from '../../domain/calendarDate';
import { getGestation } from '../../domain/gestation';
import { useAppSelector } from '../../hooks/useStore';
import { formatDate } from '../../i18n/dateText';
import { formatWeekAndDay } from '../../i18n/gestationText';
import { selectCurrentDate } from '../../store/currentDateSlice';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { ClinicalAgeButton } from '../today/ClinicalAgeButton';
import { AppText } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { IconTile } from '../ui/IconTile';
import { Illustration } from '../ui/Illustration';

/** Shows the week that `dueDate` gives, or an invitation while there is no valid date. */
export function WeekPreviewCard({ dueDate }: { dueDate: CalendarDate | null }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const currentDate = useAppSelector(selectCurrentDate);

  if (dueDate === null) {
    return (
      <View style={[styles.card, styles.emptyCard]}>
        <IconTile icon="weather-night" size={72} shape="circle" />
        <AppText color="textMuted" style={styles.text}>
          {t('onboarding.previewEmpty')}
        </AppText>
      </View>
    );
  }

  const gestation = getGestation(dueDate, currentDate);
  return (
    <View aria-live="polite" style={styles.card}>
      <GradientFill
        colors={[colors.heroStart, colors.heroEnd]}
        angle={135}
        borderRadius={radii.card}
      />
      <Illustration source={getWeekImages(gestation.week).baby} width={92} />
      <View style={styles.text}>
        <AppText variant="overline" color="highlight">
          {t('onboarding.previewLabel')}
        </AppText>
        <AppText variant="heading" color="onHero">
          {formatWeekAndDay(gestation)}
        </AppText>
        <ClinicalAgeButton gestation={gestation} variant="caption" />
        <AppText variant="caption" color="onHero">
          {t('onboarding.previewDue', { date: formatDate(dueDate, 'long') })}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: 112,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    borderRadius: radii.card,
  },
  emptyCard: { gap: spacing.lg, padding: spacing.gutter, backgroundColor: colors.surfaceTint },
  text: { flex: 1 },
}));
