import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getWeekContent, getWeekImages } from '../../content/weeks';
import { useBabyFigures } from '../../hooks/useBabyFigures';
import { formatSizeName } from '../../i18n/weekText';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { Illustration } from '../ui/Illustration';
import { WeekGallery } from './WeekGallery';

export const WeekSizeCard = memo(function WeekSizeCard({ week }: { week: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const content = getWeekContent(week);
  const figures = useBabyFigures(content);
  const sizeImage = getWeekImages(week).size;
  return (
    <View style={styles.section}>
      <Card style={styles.card}>
        <View style={styles.clip}>
          <WeekGallery key={week} week={week} width={width - 2 * spacing.gutter} />
          {sizeImage && (
            <View style={styles.facts}>
              <View accessible style={styles.comparison}>
                <Illustration source={sizeImage} width={36} />
                <View style={styles.comparisonText}>
                  <AppText variant="subheading">{formatSizeName(content.babySize)}</AppText>
                  <AppText variant="caption">{t('today.size.inSize')}</AppText>
                </View>
              </View>
              <View style={styles.figures}>
                {figures.map(({ value, label }) => (
                  <View key={label} accessible style={styles.figure}>
                    <AppText variant="subheading">{value}</AppText>
                    <AppText variant="caption">{label}</AppText>
                  </View>
                ))}
              </View>
            </View>
          )}
        </View>
      </Card>
      {figures.length > 0 && <Footnote icon="ruler" text={t('today.size.note')} />}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.xs },
  card: { padding: 0 },
  clip: { borderRadius: radii.card, overflow: 'hidden' },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  comparison: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  comparisonText: { flex: 1 },
  // Without a basis, React Native's layout gives a row of growing children the whole line.
  figures: { flexGrow: 1, flexBasis: 180, flexDirection: 'row', flexWrap: 'wrap', marginLeft: -1 },
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.outline,
  },
}));
