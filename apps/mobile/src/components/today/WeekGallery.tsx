import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getWeekContent, getWeekImages } from '../../content/weeks';
import {
  COMPACT_FONT_SCALE_LIMIT,
  createThemedStyles,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { HeroGlow } from '../ui/HeroGlow';
import { Illustration } from '../ui/Illustration';
import { StarField } from '../ui/StarField';

const HEIGHT = 268;

/** The week's illustration and, a swipe away, its size comparison. */
export function WeekGallery({ week, width }: { week: number; width: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [pageIndex, setPageIndex] = useState(0);
  const { baby, size } = getWeekImages(week);
  const pages = [{ source: baby, size: 236, label: t('today.weekImage', { week }) }];
  if (size) {
    const label = `${t('today.size.comparison')} ${getWeekContent(week).babySize}`;
    pages.push({ source: size, size: 132, label });
  }

  return (
    <View style={styles.gallery}>
      <GradientFill colors={[colors.heroStart, colors.heroEnd]} />
      <HeroGlow diameter={340} />
      <StarField width={width} height={HEIGHT - 60} />
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {pages.map((page) => (
          <View key={page.label} style={[styles.page, { width }]}>
            <Illustration source={page.source} width={page.size} label={page.label} />
          </View>
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <AppText
          variant="tabLabel"
          color="onHeroMuted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {t('today.notToScale')}
        </AppText>
        {pages.length > 1 && (
          <View style={styles.dots}>
            {pages.map((page, index) => (
              <View
                key={page.label}
                style={[styles.dot, index === pageIndex && styles.activeDot]}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  gallery: { height: HEIGHT, overflow: 'hidden' },
  page: {
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.gutter,
  },
  footer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 10,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  dots: { flexDirection: 'row', gap: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.heroTrack },
  activeDot: { width: 18, backgroundColor: colors.onHero },
}));
