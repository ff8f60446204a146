import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import type { CalendarDate } from '../../domain/calendarDate';
import { getPhotoPeriod } from '../../domain/photoGroups';
import { useAppSelector } from '../../hooks/useStore';
import { formatPhotoPeriod } from '../../i18n/photoText';
import { selectIsAfterLoss, selectPregnancies } from '../../store/pregnanciesSlice';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { PressableScale } from '../ui/PressableScale';
import { StatusBadge } from '../ui/StatusBadge';

interface NewPhotoPreviewProps {
  uri: string;
  takenAt: CalendarDate;
  onChangePhoto(): void;
}

export function NewPhotoPreview({
  uri,
  takenAt,
  onChangePhoto,
}: NewPhotoPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const pregnancies = useAppSelector(selectPregnancies);
  const isAfterLoss = useAppSelector(selectIsAfterLoss);
  return (
    <View style={styles.preview}>
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={t('photos.form.preview')}
        resizeMethod="resize"
        style={styles.image}
      />
      <View style={styles.details}>
        {!isAfterLoss && (
          <StatusBadge label={formatPhotoPeriod(getPhotoPeriod(pregnancies, takenAt))} />
        )}
        <PressableScale style={styles.changeButton} onPress={() => onChangePhoto()}>
          <AppText variant="label" color="accent">
            {t('photos.form.change')}
          </AppText>
        </PressableScale>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  image: {
    width: 132,
    height: 132,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceTint,
  },
  details: { flex: 1, alignItems: 'flex-start' },
  changeButton: { maxWidth: '100%', minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
}));
