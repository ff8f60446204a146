import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UrgentHelpLink } from '../../components/help/UrgentHelpLink';
import { ContractionsCard } from '../../components/track/hub/ContractionsCard';
import { KicksCard } from '../../components/track/hub/KicksCard';
import { SavedHistoryLinks } from '../../components/track/hub/SavedHistoryLinks';
import { WeightCard } from '../../components/track/hub/WeightCard';
import { AppText } from '../../components/ui/AppText';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { useTrackedPregnancy } from '../../hooks/useTrackedPregnancy';

export function TrackScreen(): ReactElement {
  const { t } = useTranslation();
  const { pregnancy, gestation, subtitle } = useTrackedPregnancy();
  return (
    <ScrollScreen
      header={<ScreenHeader variant="tab" title={t('track.title')} subtitle={subtitle} />}
    >
      {pregnancy && gestation ? (
        <>
          <KicksCard gestationalDays={gestation.gestationalDays} />
          <WeightCard pregnancy={pregnancy} />
          <ContractionsCard />
        </>
      ) : (
        <>
          <AppText>{t('track.hub.endedMessage')}</AppText>
          <SavedHistoryLinks />
        </>
      )}
      <UrgentHelpLink />
    </ScrollScreen>
  );
}
