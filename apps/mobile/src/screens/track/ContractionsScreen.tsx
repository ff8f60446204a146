import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallNowPanel } from '../../components/track/contractions/CallNowPanel';
import { ContractionAdvice } from '../../components/track/contractions/ContractionAdvice';
import {
  ContractionColumnHeadings,
  ContractionRow,
} from '../../components/track/contractions/ContractionRow';
import { ContractionTimer } from '../../components/track/contractions/ContractionTimer';
import { HistoryList } from '../../components/track/HistoryList';
import { TimerHeader } from '../../components/track/TimerHeader';
import { TimerNotices } from '../../components/track/TimerNotices';
import { filterEnded, getIntervalMs } from '../../domain/contraction';
import { useAppSelector } from '../../hooks/useStore';
import { useTrackedPregnancy } from '../../hooks/useTrackedPregnancy';
import type { RootStackParamList } from '../../navigators/routes';
import { selectContractions } from '../../store/track/historySelectors';

export function ContractionsScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'Contractions'>): ReactElement {
  const { t } = useTranslation();
  const pregnancyId = route.params?.pregnancyId;
  const { gestation, subtitle } = useTrackedPregnancy(pregnancyId);
  const contractions = useAppSelector((state) => selectContractions(state, pregnancyId));
  const endedContractions = filterEnded(contractions);
  return (
    <>
      <TimerHeader tool="contractions" subtitle={subtitle} hasTimer={gestation !== null} />
      <HistoryList
        title={t('track.history')}
        items={endedContractions}
        columnHeadings={<ContractionColumnHeadings />}
        renderRow={(contraction, index) => (
          <ContractionRow
            contraction={contraction}
            intervalMs={getIntervalMs(contraction, endedContractions[index + 1])}
          />
        )}
        emptyText={
          gestation && {
            title: t('track.contractions.emptyTitle'),
            message: t('track.contractions.emptyMessage'),
          }
        }
        header={
          gestation && (
            <>
              <ContractionTimer contractions={contractions} />
              <TimerNotices>
                <ContractionAdvice gestationalDays={gestation.gestationalDays} />
              </TimerNotices>
            </>
          )
        }
      />
      {gestation && <CallNowPanel contractions={contractions} gestation={gestation} />}
    </>
  );
}
