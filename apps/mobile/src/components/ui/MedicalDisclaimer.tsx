import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from './Footnote';

export const MedicalDisclaimer = memo(function MedicalDisclaimer(): ReactElement {
  const { t } = useTranslation();
  return <Footnote icon="information-outline" text={t('common.disclaimer')} />;
});
