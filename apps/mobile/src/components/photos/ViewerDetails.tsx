import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Photo } from '../../domain/photo';
import { useRetryPhotos } from '../../hooks/useRetryPhotos';
import { MIN_TOUCH_TARGET, spacing, typography } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { InlineNotice } from '../ui/InlineNotice';

interface ViewerDetailsProps {
  photo: Photo;
  index: number;
  photoCount: number;
  onIndexChange(index: number): void;
}

/** The caption, the reason for a failure, and buttons that turn the page without a swipe. */
export function ViewerDetails({
  photo,
  index,
  photoCount,
  onIndexChange,
}: ViewerDetailsProps): ReactElement {
  const { t } = useTranslation();
  const retryPhotos = useRetryPhotos();
  const { id, caption, failureReason } = photo;
  return (
    <>
      <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.content}>
        <AppText variant="bodyLarge" color="textStrong" align="center" style={styles.caption}>
          {caption}
        </AppText>
        {failureReason && (
          <InlineNotice
            tone="critical"
            icon="alert-circle-outline"
            message={t(`photos.failure.${failureReason}`)}
          >
            {failureReason !== 'fileMissing' && (
              <ActionButton
                label={t('common.retry')}
                icon="refresh"
                variant="destructive"
                isCompact
                onPress={() => retryPhotos(id)}
              />
            )}
          </InlineNotice>
        )}
      </ScrollView>
      <View style={styles.position}>
        <View style={styles.arrow}>
          {index > 0 && (
            <IconButton
              icon="chevron-left"
              label={t('photos.viewer.previous')}
              variant="plain"
              onPress={() => onIndexChange(index - 1)}
            />
          )}
        </View>
        <AppText variant="caption">
          {t('photos.viewer.position', { position: index + 1, total: photoCount })}
        </AppText>
        <View style={styles.arrow}>
          {index < photoCount - 1 && (
            <IconButton
              icon="chevron-right"
              label={t('photos.viewer.next')}
              variant="plain"
              onPress={() => onIndexChange(index + 1)}
            />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, maxHeight: '30%' },
  content: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
  // A photo without a caption keeps its size while the user swipes past it.
  caption: { minHeight: typography.bodyLarge.lineHeight },
  position: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  arrow: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
});
