import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '../../services/photoServices';
import { ActionButton } from '../ui/ActionButton';

export function SourceButtons({ onPick }: { onPick(source: PhotoSource): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ActionButton
        label={t('photos.add.camera')}
        icon="camera-outline"
        onPress={() => onPick('camera')}
      />
      <ActionButton
        label={t('photos.add.library')}
        icon="image-outline"
        variant="tonal"
        onPress={() => onPick('library')}
      />
    </>
  );
}
