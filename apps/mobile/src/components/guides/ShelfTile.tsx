import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getShelfArticles, type GuideShelf } from '../../content/articles';
import { getContentImage } from '../../content/images';
import { getShelfIconKey, SHELVES } from '../../content/shelves';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsAfterLoss } from '../../store/pregnanciesSlice';
import { createThemedStyles, ROW_FONT_SCALE_LIMIT, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Illustration } from '../ui/Illustration';
import { TonalCard } from '../ui/TonalCard';

interface ShelfTileProps {
  shelf: GuideShelf;
  /** Fills a row, with the picture beside the title instead of above it. */
  isWide?: boolean;
}

const ICON_SIZE = 62;
const DISC_DIAMETER = 136;

export function ShelfTile({ shelf, isWide = false }: ShelfTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isAfterLoss = useAppSelector(selectIsAfterLoss);
  const window = useWindowDimensions();
  const { tone } = SHELVES[shelf];
  // A title too long for half a row widens its tile, which then wraps onto a row of its own.
  const minWidth = Math.floor((window.width - spacing.md) / 2 - spacing.gutter);
  return (
    <TonalCard
      tone={tone}
      style={[styles.tile, isWide ? styles.wideTile : styles.halfTile, { minWidth }]}
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'Guides',
          params: { screen: 'GuideShelf', params: { shelf } },
        })
      }
    >
      <View style={styles.disc} />
      <View style={styles.icon}>
        <Illustration
          source={getContentImage(getShelfIconKey(shelf, isAfterLoss))}
          width={ICON_SIZE}
        />
      </View>
      <AppText variant="label" maxFontSizeMultiplier={ROW_FONT_SCALE_LIMIT}>
        {t(`guides.shelves.${shelf}`)}
      </AppText>
      <AppText variant="caption" color={tone} maxFontSizeMultiplier={ROW_FONT_SCALE_LIMIT}>
        {t('guides.articleCount', { count: getShelfArticles(shelf).length })}
      </AppText>
    </TonalCard>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  tile: { flexGrow: 1, gap: 0, overflow: 'hidden' },
  halfTile: { maxWidth: '100%', paddingTop: 92, paddingRight: spacing.xs },
  wideTile: { width: '100%', minHeight: 92, justifyContent: 'center', paddingRight: 104 },
  disc: {
    position: 'absolute',
    top: -44,
    right: -34,
    width: DISC_DIAMETER,
    height: DISC_DIAMETER,
    borderRadius: DISC_DIAMETER / 2,
    backgroundColor: colors.onHero,
    opacity: isDark ? 0.07 : 0.55,
  },
  icon: { position: 'absolute', top: 14, right: 14 },
}));
