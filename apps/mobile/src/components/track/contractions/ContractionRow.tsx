import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toCalendarDate } from '../../../domain/calendarDate';
import { type Contraction, LONG_CONTRACTION_MS } from '../../../domain/contraction';
import { getDurationMs } from '../../../domain/timeSpan';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { formatDate, formatTimeOfDay } from '../../../i18n/dateText';
import { formatDuration, formatRelativeTime } from '../../../i18n/trackText';
import { selectCurrentDate } from '../../../store/currentDateSlice';
import { contractionDeleted, contractionRestored } from '../../../store/track/contractionsSlice';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { GradientFill } from '../../ui/GradientFill';
import { SwipeToDeleteRow } from '../../ui/SwipeToDeleteRow';
import { showUndoSnackbar } from '../showUndoSnackbar';

interface ContractionRowProps {
  contraction: Contraction;
  /** Since the previous contraction started. Null for the first of a series. */
  intervalMs: number | null;
}

const BAR_HEIGHT = 10;

export const ContractionRow = memo(function ContractionRow({
  contraction,
  intervalMs,
}: ContractionRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const currentDate = useAppSelector(selectCurrentDate);
  const startDate = toCalendarDate(contraction.startedAt);
  const durationMs = getDurationMs(contraction);
  const duration = formatDuration(durationMs);
  const interval = intervalMs === null ? null : formatDuration(intervalMs);
  const label = t(
    interval === null ? 'track.contractions.rowLabel' : 'track.contractions.rowLabelWithInterval',
    { date: formatRelativeTime(contraction.startedAt, currentDate), duration, interval },
  );
  const barPercent = 100 * Math.min(1, durationMs / LONG_CONTRACTION_MS);

  const deleteContraction = (): void => {
    dispatch(contractionDeleted(contraction.id));
    showUndoSnackbar(t('track.contractions.deleted'), () =>
      dispatch(contractionRestored(contraction)),
    );
  };

  return (
    <SwipeToDeleteRow label={label} onDelete={deleteContraction}>
      <View style={styles.startColumn}>
        <AppText variant="label">{formatTimeOfDay(contraction.startedAt)}</AppText>
        {startDate !== currentDate && (
          <AppText variant="caption">{formatDate(startDate, 'dayShortMonth')}</AppText>
        )}
      </View>
      <View style={styles.lengthColumn}>
        <View style={[styles.bar, { width: `${barPercent}%` }]}>
          <GradientFill
            colors={[`${colors.secondary}59`, colors.secondary]}
            angle={90}
            borderRadius={radii.pill}
          />
        </View>
        <AppText variant="caption" color="textStrong">
          {duration}
        </AppText>
      </View>
      <AppText variant="caption" color="textStrong" align="right" style={styles.intervalColumn}>
        {interval ?? t('track.noValue')}
      </AppText>
    </SwipeToDeleteRow>
  );
});

/** Hidden from screen readers, because each row's label names its own values. */
export function ContractionColumnHeadings(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.headings}>
      <AppText variant="overline" style={styles.startColumn}>
        {t('track.contractions.startColumn')}
      </AppText>
      <AppText variant="overline" style={styles.lengthHeading}>
        {t('track.contractions.lengthColumn')}
      </AppText>
      <AppText variant="overline">{t('track.contractions.apartColumn')}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  headings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  startColumn: { minWidth: 54 },
  lengthHeading: { flexGrow: 1 },
  lengthColumn: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT },
  intervalColumn: { width: '27%' },
}));
