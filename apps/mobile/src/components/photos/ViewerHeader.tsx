import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '../../domain/photo';
import { getPhotoPeriod } from '../../domain/photoGroups';
import { useAppSelector } from '../../hooks/useStore';
import { formatDate } from '../../i18n/dateText';
import { formatPhotoPeriod } from '../../i18n/photoText';
import { selectPhotoStatus } from '../../store/photos/photoSelectors';
import { selectPregnancies } from '../../store/pregnanciesSlice';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { StatusBadge } from '../ui/StatusBadge';
import { STATUS_APPEARANCE } from './statusAppearance';

export function ViewerHeader({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pregnancies = useAppSelector(selectPregnancies);
  const status = useAppSelector((state) => selectPhotoStatus(state, photo.id));
  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {formatPhotoPeriod(getPhotoPeriod(pregnancies, photo.takenAt))}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {formatDate(photo.takenAt, 'long')}
        </AppText>
      </View>
      {status && (
        <StatusBadge label={t(`photos.status.${status}`)} {...STATUS_APPEARANCE[status]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
});
