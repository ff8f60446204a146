import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toCalendarDate } from '../../../domain/calendarDate';
import type { KickSession } from '../../../domain/kickSession';
import { getDurationMs } from '../../../domain/timeSpan';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { formatDate } from '../../../i18n/dateText';
import { formatRelativeTime, formatRoundedDuration } from '../../../i18n/trackText';
import { selectCurrentDate } from '../../../store/currentDateSlice';
import { kickSessionDeleted, kickSessionRestored } from '../../../store/track/kickSessionsSlice';
import { AppText } from '../../ui/AppText';
import { DateTile } from '../../ui/DateTile';
import { SwipeToDeleteRow } from '../../ui/SwipeToDeleteRow';
import { rowStyles } from '../rowStyles';
import { showUndoSnackbar } from '../showUndoSnackbar';

export const KickHistoryRow = memo(function KickHistoryRow({
  session,
}: {
  session: KickSession;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentDate = useAppSelector(selectCurrentDate);
  const startDate = toCalendarDate(session.startedAt);
  const kicks = t('track.kicks.kickCount', { count: session.count });
  const date = formatRelativeTime(session.startedAt, currentDate);
  const duration = formatRoundedDuration(getDurationMs(session));

  const deleteSession = (): void => {
    dispatch(kickSessionDeleted(session.id));
    showUndoSnackbar(t('track.kicks.deleted'), () => dispatch(kickSessionRestored(session)));
  };

  return (
    <SwipeToDeleteRow
      label={t('track.kicks.rowLabel', { kicks, duration, date })}
      onDelete={deleteSession}
    >
      <DateTile
        label={formatDate(startDate, 'shortWeekday')}
        value={formatDate(startDate, 'day')}
      />
      <View style={rowStyles.spread}>
        <View style={rowStyles.shrinkable}>
          <AppText variant="label">{kicks}</AppText>
          <AppText variant="caption">{date}</AppText>
        </View>
        <AppText variant="subheading">{duration}</AppText>
      </View>
    </SwipeToDeleteRow>
  );
});
