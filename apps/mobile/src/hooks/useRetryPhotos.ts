import { useTranslation } from 'react-i18next';

import { showSnackbar } from '../components/ui/Snackbar';
import { retryFailedPhotos } from '../store/photos/photoThunks';
import { useAppDispatch } from './useStore';

/** Returns a function that retries the failed photo `photoId`, or all of them without an id. */
export function useRetryPhotos(): (photoId?: string) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (photoId) => {
    dispatch(retryFailedPhotos(photoId)).catch(() =>
      showSnackbar({ message: t('photos.diary.retryFailed'), icon: 'alert-circle' }),
    );
  };
}
