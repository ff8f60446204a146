import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pregnancy } from '../../../domain/pregnancy';
import { getBandPosition, getGainBand } from '../../../domain/weightGain';
import { useAppSelector } from '../../../hooks/useStore';
import { useWeightScale } from '../../../hooks/useWeightScale';
import { formatMeasurement } from '../../../i18n/measurementText';
import { formatRelativeDate } from '../../../i18n/trackText';
import { selectCurrentDate } from '../../../store/currentDateSlice';
import { selectWeightPoints } from '../../../store/track/historySelectors';
import { PlaceholderTrend } from './PlaceholderTrend';
import { ToolCard, type ToolSummary } from './ToolCard';
import { WeightTrend } from './WeightTrend';

export function WeightCard({ pregnancy }: { pregnancy: Pregnancy }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scale = useWeightScale();
  const currentDate = useAppSelector(selectCurrentDate);
  const points = useAppSelector(selectWeightPoints);
  const band = getGainBand(pregnancy);
  const [latest] = points;

  const summary: ToolSummary = latest
    ? {
        subtitle: formatRelativeDate(latest.date, currentDate),
        result: formatMeasurement(latest.weightKg, scale),
        caption: band
          ? t(`track.weight.position.${getBandPosition(band, latest)}`)
          : t('common.week', { week: latest.week }),
      }
    : {
        subtitle: t('track.hub.weightEmptySubtitle'),
        result: t('track.noneYet'),
        caption: t('track.hub.weightEmptyCaption'),
      };

  return (
    <ToolCard
      tone="success"
      icon="scale-bathroom"
      title={t('track.weight.title')}
      summary={summary}
      trend={
        latest ? (
          <WeightTrend points={points} band={band} />
        ) : (
          <PlaceholderTrend shape="slope" tone="success" />
        )
      }
      action={{
        label: t('track.add'),
        accessibilityLabel: t('track.weight.addTitle'),
        onPress: () => navigation.navigate('Weight', { shouldOpenForm: true }),
      }}
      onOpen={() => navigation.navigate('Weight')}
    />
  );
}
