import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../ui/AppText';
import { BulletList } from '../ui/BulletList';
import { ModalSheet } from '../ui/ModalSheet';
import { SheetHeader } from '../ui/SheetHeader';

export function AboutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalSheet label={t('settings.about.action')} onClose={onClose}>
      <SheetHeader title={t('settings.about.action')} onClose={onClose} />
      <AppText>{t('settings.about.privacy')}</AppText>
      <AppText>{t('settings.about.content')}</AppText>
      <AppText role="heading" variant="subheading">
        {t('settings.about.creditsTitle')}
      </AppText>
      <BulletList
        items={t('settings.about.credits', { returnObjects: true })}
        markerColor="accent"
      />
    </ModalSheet>
  );
}
