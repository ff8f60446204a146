import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Pregnancy } from '../../../domain/pregnancy';
import type { WeightPoint } from '../../../domain/weightEntry';
import { getBandPosition, getGainBand } from '../../../domain/weightGain';
import { spacing } from '../../../theme';
import { CallButton } from '../../help/CallButton';
import { Card } from '../../ui/Card';
import { InlineNotice } from '../../ui/InlineNotice';
import { GainBandLegend } from './GainBandLegend';
import { GainBandPrompt } from './GainBandPrompt';
import { WeightChart } from './WeightChart';
import { WeightHeadline } from './WeightHeadline';

interface WeightChartCardProps {
  pregnancy: Pregnancy;
  /** Newest first. */
  points: readonly WeightPoint[];
  /** False for an ended or earlier pregnancy, which gets no advice or prompt. */
  isActive: boolean;
}

export const WeightChartCard = memo(function WeightChartCard({
  pregnancy,
  points,
  isActive,
}: WeightChartCardProps): ReactElement {
  const { t } = useTranslation();
  const chartWidth = useWindowDimensions().width - 2 * (spacing.gutter + spacing.lg);
  // After a loss, a band that runs to the due date and a verdict on it have no use.
  const band = pregnancy.endReason === 'loss' ? null : getGainBand(pregnancy);
  const [latest] = points;
  const position = band && latest ? getBandPosition(band, latest) : null;
  return (
    <Card style={styles.card}>
      <WeightHeadline
        points={points}
        startingWeightKg={pregnancy.prePregnancyWeightKg}
        position={position}
      />
      {(band || latest) && (
        // A new latest entry resets the selection to it.
        <WeightChart key={latest?.id} points={points} band={band} width={chartWidth} />
      )}
      {band && <GainBandLegend band={band} />}
      {isActive && !band && <GainBandPrompt pregnancy={pregnancy} />}
      {isActive && position !== null && position !== 'within' && (
        <InlineNotice
          tone="warning"
          message={`${t('track.weight.outsideRange')} ${t(`track.weight.callNow.${position}`)}`}
        >
          <CallButton isCompact />
        </InlineNotice>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, marginTop: spacing.xs, marginHorizontal: spacing.gutter },
});
