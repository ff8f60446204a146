import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { WeightEntry, WeightPoint } from '../../../domain/weightEntry';
import { useAppSelector } from '../../../hooks/useStore';
import { useWeightScale } from '../../../hooks/useWeightScale';
import { formatMeasurement } from '../../../i18n/measurementText';
import { formatChangeValue, formatRelativeDate } from '../../../i18n/trackText';
import { selectCurrentDate } from '../../../store/currentDateSlice';
import { spacing } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { DateTile } from '../../ui/DateTile';
import { SwipeToDeleteRow } from '../../ui/SwipeToDeleteRow';
import { rowStyles } from '../rowStyles';

interface WeightRowProps {
  point: WeightPoint;
  onEdit?(entry: WeightEntry): void;
  onDelete(entry: WeightEntry): void;
}

/** Every change to the entries derives new point objects, most with the values that they had. */
function arePropsEqual(previous: WeightRowProps, next: WeightRowProps): boolean {
  return (
    shallowEqual(previous.point, next.point) &&
    previous.onEdit === next.onEdit &&
    previous.onDelete === next.onDelete
  );
}

export const WeightRow = memo(function WeightRow({
  point,
  onEdit,
  onDelete,
}: WeightRowProps): ReactElement {
  const { t } = useTranslation();
  const scale = useWeightScale();
  const date = formatRelativeDate(point.date, useAppSelector(selectCurrentDate));
  const weight = formatMeasurement(point.weightKg, scale);
  return (
    <SwipeToDeleteRow
      label={t('track.weight.rowLabel', { weight, date, week: point.week })}
      onPress={onEdit && (() => onEdit(point))}
      onDelete={() => onDelete(point)}
    >
      <DateTile label={t('track.weight.weekTile')} value={point.week} />
      <View style={rowStyles.spread}>
        <AppText variant="label" style={rowStyles.shrinkable}>
          {date}
        </AppText>
        <View style={styles.values}>
          {point.changeKg !== null && (
            <AppText variant="caption">{formatChangeValue(point.changeKg, scale)}</AppText>
          )}
          <AppText variant="subheading" align="right" style={styles.weight}>
            {weight}
          </AppText>
        </View>
      </View>
    </SwipeToDeleteRow>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  values: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  weight: { flexShrink: 1, minWidth: 64 },
});
