import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getWeekImages } from '../../content/weeks';
import { getWeekDateRange } from '../../domain/gestation';
import type { PhotoPeriod } from '../../domain/photoGroups';
import { useAppSelector } from '../../hooks/useStore';
import { formatDate, formatDateRange } from '../../i18n/dateText';
import { formatPhotoPeriod } from '../../i18n/photoText';
import {
  selectCurrentPregnancy,
  selectGestation,
  selectIsAfterLoss,
} from '../../store/pregnanciesSlice';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Illustration } from '../ui/Illustration';

export function PhotoGroupHeader({ period }: { period: PhotoPeriod }): ReactElement {
  const { t } = useTranslation();
  const currentPregnancyId = useAppSelector((state) => selectCurrentPregnancy(state)?.id);
  const currentWeek = useAppSelector((state) => selectGestation(state)?.week);
  const isAfterLoss = useAppSelector(selectIsAfterLoss);

  const getDetail = (): string | null => {
    if (period.kind === 'month') {
      return null;
    }
    const { startDate, endDate } = getWeekDateRange(period.pregnancy.dueDate, period.week);
    if (period.pregnancy.id !== currentPregnancyId) {
      return t('photos.diary.earlierPregnancy', { month: formatDate(startDate, 'monthYear') });
    }
    return period.week === currentWeek
      ? t('photos.diary.thisWeek')
      : formatDateRange(startDate, endDate);
  };

  const detail = getDetail();
  const sizeImage =
    period.kind === 'week' && !isAfterLoss && period.pregnancy.endReason !== 'loss'
      ? getWeekImages(period.week).size
      : undefined;
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {sizeImage !== undefined && <Illustration source={sizeImage} width={26} />}
        <AppText role="heading" variant="heading" style={styles.text}>
          {formatPhotoPeriod(period)}
        </AppText>
      </View>
      {detail !== null && (
        <AppText variant="caption" style={styles.text}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
