import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddPhotoSheets } from '../../components/photos/AddPhotoSheets';
import { DiaryHeader } from '../../components/photos/DiaryHeader';
import { DiaryMessage } from '../../components/photos/DiaryMessage';
import { EmptyDiary } from '../../components/photos/EmptyDiary';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { ActionButton } from '../../components/ui/ActionButton';
import { IconTile } from '../../components/ui/IconTile';
import { useAddPhotoFlow } from '../../hooks/useAddPhotoFlow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { loadStoredData } from '../../store/persistence/storageThunks';
import { selectIsDiaryLoaded, selectPhotoCount } from '../../store/photos/photoSelectors';
import { selectIsAfterLoss } from '../../store/pregnanciesSlice';

export function PhotoDiaryScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(selectIsDiaryLoaded);
  const isAfterLoss = useAppSelector(selectIsAfterLoss);
  if (!isLoaded) {
    return (
      <DiaryMessage
        picture={<IconTile icon="image-off-outline" tone="warning" size={120} shape="circle" />}
        title={t('photos.diary.unreadableTitle')}
        message={t('photos.diary.unreadableBody')}
      >
        <ActionButton label={t('common.retry')} onPress={() => dispatch(loadStoredData())} />
      </DiaryMessage>
    );
  }
  // The changed key hides the photos as soon as a loss is recorded.
  return <PhotoDiary key={String(isAfterLoss)} isInitiallyHidden={isAfterLoss} />;
}

function PhotoDiary({ isInitiallyHidden }: { isInitiallyHidden: boolean }): ReactElement {
  const { t } = useTranslation();
  const flow = useAddPhotoFlow();
  const hasPhotos = useAppSelector((state) => selectPhotoCount(state) > 0);
  const [isHidden, setIsHidden] = useState(isInitiallyHidden);
  const showPhotos = (): void => setIsHidden(false);
  return (
    <>
      {!hasPhotos && <EmptyDiary onPick={flow.pickPhoto} />}
      {hasPhotos && isHidden && (
        <DiaryMessage
          picture={<IconTile icon="moon-waxing-crescent" size={120} shape="circle" />}
          title={t('photos.diary.hiddenTitle')}
          message={t('photos.diary.hiddenBody')}
        >
          <ActionButton label={t('photos.diary.show')} variant="tonal" onPress={showPhotos} />
        </DiaryMessage>
      )}
      {hasPhotos && !isHidden && (
        <>
          <DiaryHeader onAdd={flow.chooseSource} />
          <PhotoGrid />
        </>
      )}
      <AddPhotoSheets flow={flow} onSaved={showPhotos} />
    </>
  );
}
