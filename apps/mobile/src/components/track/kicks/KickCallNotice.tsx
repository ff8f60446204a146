import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from '../../help/CallButton';
import { InlineNotice } from '../../ui/InlineNotice';

/** The advice that stays visible before, during and after every count. */
export function KickCallNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <InlineNotice tone="warning" icon="phone-in-talk" message={t('track.kicks.callNow')}>
      <CallButton isCompact />
    </InlineNotice>
  );
}
