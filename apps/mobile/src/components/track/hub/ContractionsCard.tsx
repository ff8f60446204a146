import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDurationMs } from '../../../domain/timeSpan';
import { useAppSelector } from '../../../hooks/useStore';
import { formatDuration, formatRelativeTime } from '../../../i18n/trackText';
import { selectCurrentDate } from '../../../store/currentDateSlice';
import {
  selectContractions,
  selectRunningContraction,
} from '../../../store/track/historySelectors';
import { DurationTrend } from './DurationTrend';
import { PlaceholderTrend } from './PlaceholderTrend';
import { ToolCard, type ToolSummary } from './ToolCard';

export function ContractionsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentDate = useAppSelector(selectCurrentDate);
  const contractions = useAppSelector(selectContractions);
  const isTiming = useAppSelector(selectRunningContraction) !== null;
  const [latest] = contractions;
  const openTimer = (): void => navigation.navigate('Contractions');

  const summary: ToolSummary = latest
    ? {
        subtitle: formatRelativeTime(latest.startedAt, currentDate),
        result: isTiming
          ? t('track.hub.contractionsRunning')
          : formatDuration(getDurationMs(latest)),
        caption: t(
          isTiming ? 'track.hub.contractionsRunningCaption' : 'track.hub.contractionsCaption',
        ),
      }
    : {
        subtitle: t('track.hub.contractionsEmptySubtitle'),
        result: t('track.noneYet'),
        caption: t('track.hub.readyCaption'),
      };

  return (
    <ToolCard
      tone="secondary"
      icon="timer-outline"
      title={t('track.contractions.title')}
      summary={summary}
      trend={
        latest ? (
          <DurationTrend records={contractions} tone="secondary" />
        ) : (
          <PlaceholderTrend shape="waves" tone="secondary" />
        )
      }
      action={{
        label: t(isTiming ? 'track.hub.resume' : 'track.hub.contractionsAction'),
        accessibilityLabel: t(
          isTiming ? 'track.hub.resumeContractionLabel' : 'track.hub.contractionsActionLabel',
        ),
        onPress: openTimer,
      }}
      onOpen={openTimer}
    />
  );
}
