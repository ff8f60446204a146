import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../hooks/useStore';
import { formatPhotoCount } from '../../i18n/photoText';
import { selectPhotoCount, selectSavedFileCount } from '../../store/photos/photoSelectors';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../ui/AppText';

export function RestoreProgress(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const photoCount = useAppSelector(selectPhotoCount);
  const readyCount = useAppSelector(selectSavedFileCount);
  return (
    <View style={styles.progress}>
      <View
        accessible
        role="progressbar"
        aria-label={t('photos.restore.progressTitle')}
        aria-valuemin={0}
        aria-valuemax={photoCount}
        aria-valuenow={readyCount}
        style={styles.track}
      >
        <View style={[styles.fill, { flex: readyCount / Math.max(1, photoCount) }]} />
      </View>
      <AppText variant="caption" color="textDefault">
        {t('photos.restore.progress', { readyCount, photos: formatPhotoCount(photoCount) })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progress: { gap: spacing.sm },
  track: {
    height: 8,
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.accentSoft,
  },
  fill: { borderRadius: radii.pill, backgroundColor: colors.accent },
}));
