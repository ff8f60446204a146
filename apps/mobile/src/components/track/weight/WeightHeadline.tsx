import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toScaleParts, type Unit } from '../../../domain/measurements';
import type { WeightPoint } from '../../../domain/weightEntry';
import type { BandPosition } from '../../../domain/weightGain';
import { useWeightScale } from '../../../hooks/useWeightScale';
import { formatTotalChange } from '../../../i18n/trackText';
import { spacing } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { StatusBadge } from '../../ui/StatusBadge';

interface WeightHeadlineProps {
  /** Newest first. */
  points: readonly WeightPoint[];
  startingWeightKg: number | null;
  /** Of the latest point. Null without a band. */
  position: BandPosition | null;
}

const POSITION_BADGES = {
  below: { tone: 'warning', icon: 'arrow-down' },
  within: { tone: 'success', icon: 'check' },
  above: { tone: 'warning', icon: 'arrow-up' },
} as const;

export function WeightHeadline({
  points,
  startingWeightKg,
  position,
}: WeightHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const scale = useWeightScale();
  const [latest] = points;

  if (!latest) {
    return (
      <View style={styles.headline}>
        <AppText variant="heading">{t('track.weight.chartEmptyTitle')}</AppText>
        <AppText variant="caption">{t('track.weight.chartEmptyMessage')}</AppText>
      </View>
    );
  }

  const { major, value } = toScaleParts(latest.weightKg, scale);
  const renderPart = (amount: number, unit: Unit): ReactElement => (
    <>
      {amount} <AppText variant="heading">{t(`common.units.${unit}`)}</AppText>
    </>
  );
  return (
    <View style={styles.headline}>
      <View style={styles.row}>
        <AppText variant="display">
          {scale.major && <>{renderPart(major, scale.major.unit)} </>}
          {renderPart(value, scale.unit)}
        </AppText>
        {position && (
          <StatusBadge
            label={t(`track.weight.position.${position}`)}
            {...POSITION_BADGES[position]}
          />
        )}
      </View>
      <AppText variant="caption">{formatTotalChange(points, startingWeightKg, scale)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
