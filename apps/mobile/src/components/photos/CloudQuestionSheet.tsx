import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeviceIdentity } from '../../domain/deviceIdentity';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { cloudQuestionAnswered } from '../../store/photos/photoDiarySlice';
import { selectIsOnline } from '../../store/photos/photoSelectors';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { ModalSheet } from '../ui/ModalSheet';
import { SheetHeader } from '../ui/SheetHeader';
import { SheetMessage } from '../ui/SheetMessage';
import { showSnackbar } from '../ui/Snackbar';
import { RecoveryCodePanel } from './RecoveryCodePanel';

/** Asks whether to delete the installs of `identities`. Only an answer closes it. */
export function CloudQuestionSheet({ identities }: { identities: DeviceIdentity[] }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [isShowingCodes, setIsShowingCodes] = useState(false);
  const showQuestion = (): void => setIsShowingCodes(false);

  const deleteCloudPhotos = (): void => {
    dispatch(cloudQuestionAnswered('delete'));
    showSnackbar({
      message: t(isOnline ? 'photos.cloud.deleting' : 'photos.cloud.deletingLater'),
      icon: 'cloud-remove-outline',
    });
  };

  return (
    <ModalSheet label={t('photos.cloud.title')} isDismissible={false} onClose={showQuestion}>
      {isShowingCodes ? (
        // Both last buttons are irreversible, so no button that switches the view may lie over one.
        <>
          <SheetHeader title={t('photos.cloud.codeTitle')} onClose={showQuestion} />
          <AppText>{t('photos.cloud.codeBody', { count: identities.length })}</AppText>
          {identities.map(({ recoveryCode }) => (
            <RecoveryCodePanel key={recoveryCode} recoveryCode={recoveryCode} />
          ))}
          <ActionButton
            label={t('photos.cloud.codeSaved')}
            onPress={() => dispatch(cloudQuestionAnswered('keep'))}
          />
        </>
      ) : (
        // The destructive button is last, away from where the one that opened this sheet was.
        <>
          <SheetMessage
            icon="cloud-question-outline"
            title={t('photos.cloud.title')}
            message={t('photos.cloud.body')}
          />
          <ActionButton
            label={t('photos.cloud.keep')}
            variant="tonal"
            onPress={() => setIsShowingCodes(true)}
          />
          <ActionButton
            label={t('photos.cloud.delete')}
            variant="destructive"
            onPress={deleteCloudPhotos}
          />
        </>
      )}
    </ModalSheet>
  );
}
