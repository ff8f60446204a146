import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { recoveryCodeAcknowledged } from '../../store/photos/photoDiarySlice';
import { selectIdentity } from '../../store/photos/photoSelectors';
import { spacing } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ModalSheet } from '../ui/ModalSheet';
import { SheetMessage } from '../ui/SheetMessage';
import { hideSnackbar } from '../ui/Snackbar';
import { ButtonRow } from './ButtonRow';
import { RecoveryCodePanel } from './RecoveryCodePanel';

/** The one invitation to save the code. It is a card, since an upload can end during a kick count. */
export function RecoveryCodeOffer(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const identity = useAppSelector(selectIdentity);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const acknowledgeCode = (): void => void dispatch(recoveryCodeAcknowledged());
  const openSheet = (): void => {
    // "Photo saved" would cover the sheet's button.
    hideSnackbar();
    setIsSheetOpen(true);
  };
  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        <IconTile icon="key-variant" />
        <View style={styles.text}>
          <AppText variant="subheading">{t('photos.code.offerTitle')}</AppText>
          <AppText variant="caption">{t('photos.code.offerBody')}</AppText>
        </View>
      </View>
      <ButtonRow
        buttons={[
          { label: t('photos.code.offerDecline'), variant: 'plain', onPress: acknowledgeCode },
          { label: t('photos.code.offerAccept'), variant: 'tonal', onPress: openSheet },
        ]}
        isCompact
      />
      {isSheetOpen && identity && (
        <ModalSheet label={t('photos.code.title')} onClose={acknowledgeCode}>
          <SheetMessage
            icon="key-variant"
            title={t('photos.code.offerTitle')}
            message={t('photos.code.sheetBody')}
          />
          <RecoveryCodePanel recoveryCode={identity.recoveryCode} />
          <ActionButton label={t('common.done')} onPress={acknowledgeCode} />
        </ModalSheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  message: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
