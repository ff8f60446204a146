import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContractionSummary } from '../../../domain/contraction';
import { formatContractionDuration, formatRoundedDuration } from '../../../i18n/trackText';
import { HeroStats } from '../HeroStats';

export function ContractionStats({ summary }: { summary: ContractionSummary }): ReactElement {
  const { t } = useTranslation();
  const { count, averageDurationMs, averageIntervalMs } = summary;
  const duration =
    averageDurationMs === null ? t('track.noValue') : formatContractionDuration(averageDurationMs);
  const interval =
    averageIntervalMs === null ? t('track.noValue') : formatRoundedDuration(averageIntervalMs);
  return (
    <HeroStats
      stats={[
        { label: t('track.contractions.averageLabel'), value: duration },
        { label: t('track.contractions.apartLabel'), value: interval },
        { label: t('track.contractions.lastHourLabel'), value: String(count) },
      ]}
    />
  );
}
