import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GainBand } from '../../../domain/weightGain';
import { useWeightScale } from '../../../hooks/useWeightScale';
import { formatGainRange } from '../../../i18n/trackText';
import { createThemedStyles, spacing } from '../../../theme';
import { AppText } from '../../ui/AppText';

export function GainBandLegend({ band }: { band: GainBand }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const range = formatGainRange(band.totalGain, useWeightScale());
  return (
    <View style={styles.legend}>
      <View style={styles.swatch} />
      <View style={styles.text}>
        <AppText variant="caption" color="textStrong">
          {t('track.weight.legend', { range })}
        </AppText>
        <AppText variant="caption">{t('track.weight.legendSource')}</AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  swatch: {
    width: 22,
    height: 13,
    marginTop: spacing.xs,
    borderRadius: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.success,
    backgroundColor: colors.chartBand,
  },
  text: { flex: 1 },
}));
