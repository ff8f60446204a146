import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TERM_START_DAY } from '../../../domain/contraction';
import { CallButton } from '../../help/CallButton';
import { InlineNotice } from '../../ui/InlineNotice';

/** The reasons to call at once, which are listed whatever the timer has recorded. */
export function ContractionAdvice({ gestationalDays }: { gestationalDays: number }): ReactElement {
  const { t } = useTranslation();
  const stageAdvice =
    gestationalDays < TERM_START_DAY
      ? t('track.contractions.pretermAdvice')
      : t('track.contractions.termAdvice');
  return (
    <InlineNotice
      tone="warning"
      icon="phone-in-talk"
      message={`${t('track.contractions.urgentSigns')}\n${stageAdvice}`}
    >
      <CallButton isCompact />
    </InlineNotice>
  );
}
