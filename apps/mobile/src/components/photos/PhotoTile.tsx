import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRetryPhotos } from '../../hooks/useRetryPhotos';
import { useAppSelector } from '../../hooks/useStore';
import { formatDate } from '../../i18n/dateText';
import { formatPhotoLabel } from '../../i18n/photoText';
import {
  type PhotoStatus,
  selectPhoto,
  selectPhotoStatus,
} from '../../store/photos/photoSelectors';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing, useTheme } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { PhotoImage } from './PhotoImage';
import { STATUS_APPEARANCE } from './statusAppearance';

/** A smaller tile has no room for the badge's icon, or for a retry button beside the tile's own. */
const MIN_FULL_BADGE_TILE_SIZE = 104;
const BADGE_INSET = 6;

export function PhotoTile({
  photoId,
  size,
}: {
  photoId: string;
  size: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const retryPhotos = useRetryPhotos();
  const photo = useAppSelector((state) => selectPhoto(state, photoId));
  const status = useAppSelector((state) => selectPhotoStatus(state, photoId));
  if (!photo || !status) {
    return null;
  }

  const hasFullBadge = size >= MIN_FULL_BADGE_TILE_SIZE;
  const hasRetryButton =
    status === 'failed' && photo.failureReason !== 'fileMissing' && hasFullBadge;
  return (
    <View>
      <PressableScale
        aria-label={`${formatPhotoLabel(photo)}, ${t(`photos.status.${status}`)}`}
        style={[styles.tile, { width: size, height: size }]}
        onPress={() => navigation.navigate('PhotoViewer', { photoId })}
      >
        <PhotoImage photoId={photoId} variant="tile" />
        {!hasRetryButton && (
          <View style={styles.badgeArea}>
            <TileBadge
              status={status}
              label={t(`photos.status.${status}`)}
              hasIcon={hasFullBadge}
            />
          </View>
        )}
      </PressableScale>
      {hasRetryButton && (
        <PressableScale
          aria-label={t('photos.diary.retryLabel', { date: formatDate(photo.takenAt, 'long') })}
          style={styles.badgeArea}
          onPress={() => retryPhotos(photoId)}
        >
          <TileBadge status={status} label={t('photos.diary.failedBadge')} hasIcon={false} />
        </PressableScale>
      )}
    </View>
  );
}

interface TileBadgeProps {
  status: PhotoStatus;
  label: string;
  hasIcon: boolean;
}

function TileBadge({ status, label, hasIcon }: TileBadgeProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { tone, icon } = STATUS_APPEARANCE[status];
  const color = status === 'failed' ? 'onCritical' : tone;
  const fill = status === 'failed' ? 'critical' : (`${tone}Soft` as const);
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[status === 'uploaded' ? 'surface' : fill] }]}
    >
      {hasIcon && <Icon name={icon} color={color} size={14} />}
      <AppText variant="tabLabel" color={color} maxFontSizeMultiplier={1} style={styles.badgeLabel}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { borderRadius: radii.thumbnail, overflow: 'hidden', backgroundColor: colors.surfaceTint },
  badgeArea: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'flex-end',
    padding: BADGE_INSET,
  },
  badge: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  badgeLabel: { fontSize: 13, paddingBottom: 1 },
}));
