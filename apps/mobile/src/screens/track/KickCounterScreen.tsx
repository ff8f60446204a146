import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryList } from '../../components/track/HistoryList';
import { KickCallNotice } from '../../components/track/kicks/KickCallNotice';
import { KickCounter } from '../../components/track/kicks/KickCounter';
import { KickHistoryRow } from '../../components/track/kicks/KickHistoryRow';
import { TimerHeader } from '../../components/track/TimerHeader';
import { TimerNotices } from '../../components/track/TimerNotices';
import { InlineNotice } from '../../components/ui/InlineNotice';
import { RELIABLE_COUNT_START_DAY } from '../../domain/kickSession';
import { useAppSelector } from '../../hooks/useStore';
import { useTrackedPregnancy } from '../../hooks/useTrackedPregnancy';
import type { RootStackParamList } from '../../navigators/routes';
import { selectKickHistory } from '../../store/track/historySelectors';

export function KickCounterScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'KickCounter'>): ReactElement {
  const { t } = useTranslation();
  const pregnancyId = route.params?.pregnancyId;
  const { gestation, subtitle } = useTrackedPregnancy(pregnancyId);
  const sessions = useAppSelector((state) => selectKickHistory(state, pregnancyId));
  return (
    <>
      <TimerHeader tool="kicks" subtitle={subtitle} hasTimer={gestation !== null} />
      <HistoryList
        title={t('track.history')}
        items={sessions}
        renderRow={(session) => <KickHistoryRow session={session} />}
        emptyText={
          gestation && {
            title: t('track.kicks.emptyTitle'),
            message: t('track.kicks.emptyMessage'),
          }
        }
        header={
          gestation && (
            <>
              <KickCounter />
              <TimerNotices>
                <KickCallNotice />
                {gestation.gestationalDays < RELIABLE_COUNT_START_DAY && (
                  <InlineNotice message={t('track.kicks.tooEarly')} />
                )}
              </TimerNotices>
            </>
          )
        }
      />
    </>
  );
}
