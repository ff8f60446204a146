import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRoutineMinutes, type Routine } from '../../content/routines';
import { type CalendarDate, countDaysBetween, toCalendarDate } from '../../domain/calendarDate';
import { DAYS_PER_WEEK } from '../../domain/gestation';
import { useAppSelector } from '../../hooks/useStore';
import { formatDate } from '../../i18n/dateText';
import { selectCurrentDate } from '../../store/currentDateSlice';
import { selectLastFinishedTimes } from '../../store/exercise/exerciseSessionsSlice';
import { ROW_FONT_SCALE_LIMIT, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { StatusBadge } from '../ui/StatusBadge';

/** A routine's minutes and step count, and when it was last done. */
export function RoutineDetails({ routine }: { routine: Routine }): ReactElement {
  const { t } = useTranslation();
  const currentDate = useAppSelector(selectCurrentDate);
  const lastFinishedAt = useAppSelector((state) => selectLastFinishedTimes(state)[routine.id]);
  return (
    <View style={styles.details}>
      <AppText variant="caption" maxFontSizeMultiplier={ROW_FONT_SCALE_LIMIT}>
        {t('exercise.length', {
          minutes: getRoutineMinutes(routine),
          stepCount: routine.steps.length,
        })}
      </AppText>
      {lastFinishedAt !== undefined && (
        <View style={styles.badge}>
          <StatusBadge
            label={formatLastDone(t, toCalendarDate(lastFinishedAt), currentDate)}
            tone="success"
            icon="check"
          />
        </View>
      )}
    </View>
  );
}

function formatLastDone(t: TFunction, date: CalendarDate, currentDate: CalendarDate): string {
  const dayCount = countDaysBetween(date, currentDate);
  if (dayCount <= 0) {
    return t('exercise.lastDone.today');
  }
  if (dayCount === 1) {
    return t('exercise.lastDone.yesterday');
  }
  return dayCount < DAYS_PER_WEEK
    ? t('exercise.lastDone.daysAgo', { count: dayCount })
    : t('exercise.lastDone.onDate', { date: formatDate(date, 'short') });
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs },
  badge: { alignSelf: 'flex-start', maxWidth: '100%' },
});
