import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import { formatPhotoCount } from '../../i18n/photoText';
import { selectBackedUpCount, selectPhotoCount } from '../../store/photos/photoSelectors';
import { ActionButton } from '../ui/ActionButton';
import { ScreenHeader } from '../ui/ScreenHeader';

/** The header above the grid. It subscribes to the counts, so that the screen does not have to. */
export function DiaryHeader({ onAdd }: { onAdd(): void }): ReactElement {
  const { t } = useTranslation();
  const photos = formatPhotoCount(useAppSelector(selectPhotoCount));
  const backedUpCount = useAppSelector(selectBackedUpCount);
  return (
    <ScreenHeader
      variant="tab"
      title={t('photos.diary.title')}
      subtitle={t('photos.diary.summary', { photos, backedUpCount })}
      action={
        <ActionButton
          label={t('photos.diary.add')}
          accessibilityLabel={t('photos.diary.addLabel')}
          icon="camera-plus-outline"
          isCompact
          onPress={onAdd}
        />
      }
    />
  );
}
