import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '../../../domain/calendarDate';
import { hasReachedTarget, RELIABLE_COUNT_START_DAY } from '../../../domain/kickSession';
import { getDurationMs } from '../../../domain/timeSpan';
import { useAppSelector } from '../../../hooks/useStore';
import { formatDate } from '../../../i18n/dateText';
import { formatRelativeTime, formatRoundedDuration } from '../../../i18n/trackText';
import { selectCurrentDate } from '../../../store/currentDateSlice';
import { selectKickHistory } from '../../../store/track/historySelectors';
import { selectRunningKickSession } from '../../../store/track/runningKickSessionSlice';
import { DurationTrend } from './DurationTrend';
import { ToolCard, type ToolSummary } from './ToolCard';

export function KicksCard({ gestationalDays }: { gestationalDays: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentDate = useAppSelector(selectCurrentDate);
  const sessions = useAppSelector(selectKickHistory);
  const runningSession = useAppSelector(selectRunningKickSession);
  const openCounter = (): void => navigation.navigate('KickCounter');

  const getSummary = (): ToolSummary => {
    const session = runningSession ?? sessions[0];
    if (!session) {
      const isEarly = gestationalDays < RELIABLE_COUNT_START_DAY;
      return {
        subtitle: t('track.hub.kicksEmptySubtitle'),
        result: t('track.noneYet'),
        caption: t(isEarly ? 'track.hub.kicksEarlyCaption' : 'track.hub.readyCaption'),
      };
    }
    const { count, startedAt, status } = session;
    const subtitle = formatRelativeTime(startedAt, currentDate);
    if (status === 'running') {
      const result = t('track.kicks.progress', { count });
      return { subtitle, result, caption: t('track.hub.kicksRunning') };
    }
    const duration = formatRoundedDuration(getDurationMs(session));
    return hasReachedTarget(session)
      ? { subtitle, result: duration, caption: t('track.hub.kicksReached') }
      : {
          subtitle,
          result: t('track.kicks.kickCount', { count }),
          caption: t('track.hub.kicksDuration', { duration }),
        };
  };

  return (
    <ToolCard
      tone="accent"
      icon="foot-print"
      title={t('track.hub.kicksTitle')}
      summary={getSummary()}
      trend={
        <DurationTrend
          records={sessions}
          tone="accent"
          getLabel={({ startedAt }) => formatDate(toCalendarDate(startedAt), 'weekdayInitial')}
        />
      }
      action={{
        label: t(runningSession ? 'track.hub.resume' : 'track.hub.kicksAction'),
        accessibilityLabel: t(
          runningSession ? 'track.hub.resumeKicksLabel' : 'track.hub.kicksActionLabel',
        ),
        onPress: openCounter,
      }}
      onOpen={openCounter}
    />
  );
}
