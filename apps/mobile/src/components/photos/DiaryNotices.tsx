import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRetryPhotos } from '../../hooks/useRetryPhotos';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectIsOnline,
  selectShouldOfferRecoveryCode,
  selectStatusCounts,
} from '../../store/photos/photoSelectors';
import { spacing } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { InlineNotice } from '../ui/InlineNotice';
import { RecoveryCodeOffer } from './RecoveryCodeOffer';
import { RestoreProgress } from './RestoreProgress';

/** What the backup is waiting for, above the grid. A single failure shows only on its tile. */
export function DiaryNotices(): ReactElement {
  const { t } = useTranslation();
  const retryPhotos = useRetryPhotos();
  const { pending, downloading, failed } = useAppSelector(selectStatusCounts);
  const isOnline = useAppSelector(selectIsOnline);
  const shouldOfferRecoveryCode = useAppSelector(selectShouldOfferRecoveryCode);
  return (
    <View style={styles.notices}>
      {downloading > 0 && (
        <Card style={styles.restoreCard}>
          <AppText variant="subheading">{t('photos.restore.progressTitle')}</AppText>
          <RestoreProgress />
        </Card>
      )}
      {!isOnline && pending + downloading > 0 && (
        <InlineNotice tone="warning" icon="cloud-off-outline" message={t('photos.diary.offline')} />
      )}
      {failed > 1 && (
        <InlineNotice
          tone="critical"
          icon="alert-circle-outline"
          message={t('photos.diary.failed', { count: failed })}
        >
          <ActionButton
            label={t('photos.diary.retryAll')}
            icon="refresh"
            variant="destructive"
            isCompact
            onPress={retryPhotos}
          />
        </InlineNotice>
      )}
      {shouldOfferRecoveryCode && <RecoveryCodeOffer />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingVertical: 2 },
  restoreCard: { gap: spacing.sm },
});
