import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { END_REASONS } from '../../domain/pregnancy';
import { useEndPregnancy } from '../../hooks/useEndPregnancy';
import { ActionButton } from '../ui/ActionButton';
import { ModalSheet } from '../ui/ModalSheet';
import { SheetMessage } from '../ui/SheetMessage';

export function EndPregnancySheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const endPregnancy = useEndPregnancy();
  return (
    <ModalSheet label={t('settings.end.title')} onClose={onClose}>
      <SheetMessage
        icon="weather-night"
        title={t('settings.end.title')}
        message={t('settings.end.message')}
      />
      {END_REASONS.map((reason) => (
        <ActionButton
          key={reason}
          label={t(`settings.end.reasons.${reason}`)}
          variant="tonal"
          onPress={() => {
            onClose();
            endPregnancy(reason);
          }}
        />
      ))}
      <ActionButton label={t('common.cancel')} variant="plain" isCompact onPress={onClose} />
    </ModalSheet>
  );
}
