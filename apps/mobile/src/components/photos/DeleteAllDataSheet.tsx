import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deleteAllData } from '../../store/photos/deleteAllData';
import {
  selectIsDiaryLoaded,
  selectMayHaveCloudPhotos,
  selectPhotos,
} from '../../store/photos/photoSelectors';
import { ActionButton } from '../ui/ActionButton';
import { FieldError } from '../ui/FieldError';
import { InlineNotice } from '../ui/InlineNotice';
import { ModalSheet } from '../ui/ModalSheet';
import { SheetMessage } from '../ui/SheetMessage';
import { hideSnackbar } from '../ui/Snackbar';

/** A deletion needs no `onClose`: navigation then replaces Settings with onboarding. */
export function DeleteAllDataSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isDiaryLoaded = useAppSelector(selectIsDiaryLoaded);
  const mayHaveCloudPhotos = useAppSelector(selectMayHaveCloudPhotos);
  const localOnlyCount = useAppSelector(
    (state) => selectPhotos(state).filter(({ remoteId }) => remoteId === null).length,
  );
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');

  const confirmDeletion = (): void => {
    setStatus('deleting');
    hideSnackbar();
    dispatch(deleteAllData()).catch(() => setStatus('failed'));
  };

  return (
    <ModalSheet label={t('photos.deleteAll.title')} onClose={onClose}>
      <SheetMessage
        icon="trash-can-outline"
        tone="critical"
        title={t('photos.deleteAll.title')}
        message={t('photos.deleteAll.body')}
      />
      {!isDiaryLoaded && (
        <InlineNotice tone="warning" message={t('photos.deleteAll.diaryUnreadable')} />
      )}
      {localOnlyCount > 0 && (
        <InlineNotice
          tone="warning"
          icon="cloud-off-outline"
          message={t('photos.deleteAll.notBackedUp', { count: localOnlyCount })}
        />
      )}
      {mayHaveCloudPhotos && (
        <InlineNotice icon="cloud-outline" message={t('photos.deleteAll.cloudNext')} />
      )}
      {status === 'failed' && <FieldError message={t('photos.deleteAll.failed')} />}
      <ActionButton
        label={t('photos.deleteAll.action')}
        variant="destructive"
        isBusy={status === 'deleting'}
        onPress={confirmDeletion}
      />
      <ActionButton
        label={t('photos.deleteAll.keep')}
        variant="plain"
        isCompact
        onPress={onClose}
      />
    </ModalSheet>
  );
}
