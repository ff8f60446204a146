import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getWeekContent, getWeekImages } from '../../content/weeks';
import { useBabyFigures } from '../../hooks/useBabyFigures';
import { createThemedStyles, radii, ROW_FONT_SCALE_LIMIT, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Illustration } from '../ui/Illustration';

/** Renders nothing in weeks 1 to 3, which have no size. */
export function BabySizeRow({ week }: { week: number }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const content = getWeekContent(week);
  const figures = useBabyFigures(content)
    .map(({ value }) => value)
    .join(' · ');
  const sizeImage = getWeekImages(week).size;
  if (!sizeImage) {
    return null;
  }
  return (
    <View accessible style={styles.row}>
      <View style={styles.picture}>
        <Illustration source={sizeImage} width={38} />
      </View>
      <View style={styles.text}>
        <AppText>{t('today.size.sentence')}</AppText>
        <View style={styles.comparison}>
          <AppText
            variant="heading"
            maxFontSizeMultiplier={ROW_FONT_SCALE_LIMIT}
            style={styles.name}
          >
            {content.babySize}
          </AppText>
          {figures !== '' && (
            <AppText variant="caption">{t('today.size.average', { figures })}</AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.warningSoft,
  },
  text: { flex: 1 },
  comparison: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
}));
