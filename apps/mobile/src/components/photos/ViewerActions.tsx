import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectHasFile } from '../../store/photos/photoSelectors';
import { deletePhoto } from '../../store/photos/photoThunks';
import { spacing } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { ModalSheet } from '../ui/ModalSheet';
import { SheetMessage } from '../ui/SheetMessage';
import { showSnackbar } from '../ui/Snackbar';
import { ButtonRow } from './ButtonRow';

export function ViewerActions({ photoId }: { photoId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { photoFiles, sharing } = useServices();
  const hasFile = useAppSelector((state) => selectHasFile(state, photoId));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const closeSheet = (): void => setIsConfirmingDelete(false);

  const sharePhoto = async (): Promise<void> => {
    try {
      await sharing.shareJpeg(await photoFiles.copyForSharing(photoId));
    } catch {
      showSnackbar({ message: t('photos.viewer.shareFailed'), icon: 'alert-circle' });
    }
  };

  const confirmDelete = async (): Promise<void> => {
    closeSheet();
    try {
      await dispatch(deletePhoto(photoId));
      showSnackbar({ message: t('photos.viewer.deleted') });
    } catch {
      showSnackbar({ message: t('photos.viewer.deleteFailed'), icon: 'alert-circle' });
    }
  };

  return (
    <View style={styles.actions}>
      <ButtonRow
        buttons={[
          {
            label: t('photos.viewer.share'),
            icon: 'export-variant',
            variant: 'tonal',
            isDisabled: !hasFile,
            onPress: sharePhoto,
          },
          {
            label: t('common.delete'),
            icon: 'trash-can-outline',
            variant: 'destructiveTonal',
            onPress: () => setIsConfirmingDelete(true),
          },
        ]}
      />
      {isConfirmingDelete && (
        <ModalSheet label={t('photos.viewer.deleteTitle')} onClose={closeSheet}>
          <SheetMessage
            icon="trash-can-outline"
            tone="critical"
            title={t('photos.viewer.deleteTitle')}
            message={t('photos.viewer.deleteBody')}
          />
          <ActionButton
            label={t('photos.viewer.deleteConfirm')}
            variant="destructive"
            onPress={confirmDelete}
          />
          <ActionButton
            label={t('photos.viewer.keep')}
            variant="plain"
            isCompact
            onPress={closeSheet}
          />
        </ModalSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
