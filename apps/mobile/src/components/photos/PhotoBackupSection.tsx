import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useStore';
import { selectIdentity, selectIsIdentityUsed } from '../../store/photos/photoSelectors';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { GroupedList } from '../ui/GroupedList';
import { ListRow } from '../ui/ListRow';
import { BackupStatusRow } from './BackupStatusRow';
import { RecoveryCodePanel } from './RecoveryCodePanel';

export function PhotoBackupSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const identity = useAppSelector(selectIdentity);
  const isIdentityUsed = useAppSelector(selectIsIdentityUsed);
  return (
    <GroupedList title={t('photos.backup.title')}>
      <BackupStatusRow />
      {identity && (
        <View style={styles.code}>
          <View>
            <AppText variant="label">{t('photos.code.title')}</AppText>
            <AppText variant="caption">{t('photos.code.explanation')}</AppText>
            {!isIdentityUsed && <AppText variant="caption">{t('photos.code.unused')}</AppText>}
          </View>
          <RecoveryCodePanel recoveryCode={identity.recoveryCode} isMaskable />
        </View>
      )}
      <ListRow title={t('photos.backup.restore')} onPress={() => navigation.navigate('Restore')} />
    </GroupedList>
  );
}

const styles = StyleSheet.create({ code: { gap: spacing.sm, padding: spacing.lg } });
