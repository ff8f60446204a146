import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findWarningSigns } from '../../content/warningSignSearch';
import { useAppSelector } from '../../hooks/useStore';
import { selectArticleAudience } from '../../store/selectArticleAudience';
import { CallButton } from '../help/CallButton';
import { WarningSignsCard } from '../help/WarningSignsCard';

/** The advice to call for a symptom that `query` names. Renders nothing for any other query. */
export function MatchingWarningSigns({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const { emergency, urgent } = findWarningSigns(query, useAppSelector(selectArticleAudience));
  return (
    <>
      {emergency.length > 0 && (
        <WarningSignsCard
          tone="critical"
          icon="ambulance"
          title={t('help.emergencyTitle')}
          signs={emergency}
        />
      )}
      {urgent.length > 0 && (
        <>
          <WarningSignsCard
            tone="warning"
            icon="phone-in-talk"
            title={t('guides.search.urgentTitle')}
            signs={urgent}
          />
          <CallButton isCompact />
        </>
      )}
    </>
  );
}
