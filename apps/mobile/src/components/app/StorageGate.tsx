import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectIsCollectionLoaded,
  selectStorageStatus,
} from '../../store/persistence/storageStatusSlice';
import { loadStoredData } from '../../store/persistence/storageThunks';
import { FullScreenError } from './FullScreenError';

/** Renders `children` once the dates have loaded, so that a read error never shows onboarding. */
export function StorageGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { splashScreen } = useServices();
  const isLoaded = useAppSelector((state) => selectStorageStatus(state).isLoaded);
  const arePregnanciesLoaded = useAppSelector((state) =>
    selectIsCollectionLoaded(state, 'pregnancies'),
  );

  useEffect(() => {
    if (isLoaded) {
      splashScreen.hide();
    }
  }, [isLoaded, splashScreen]);

  if (!isLoaded) {
    return null;
  }
  return arePregnanciesLoaded ? (
    children
  ) : (
    <FullScreenError
      title={t('common.storage.launchFailedTitle')}
      message={t('common.storage.launchFailedBody')}
      actionLabel={t('common.retry')}
      onAction={() => dispatch(loadStoredData())}
    />
  );
}
