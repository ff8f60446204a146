import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GuideShelf } from '../../content/articles';
import { getContentImage, ILLUSTRATION_ASPECT_RATIO } from '../../content/images';
import { SHELVES } from '../../content/shelves';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Illustration } from '../ui/Illustration';
import { TonalCard } from '../ui/TonalCard';

const COVER_WIDTH = 168;

export function ShelfBanner({ shelf }: { shelf: GuideShelf }): ReactElement {
  const { t } = useTranslation();
  const { tone, cover } = SHELVES[shelf];
  return (
    <TonalCard tone={tone} style={styles.banner}>
      <AppText
        variant="subheading"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.description}
      >
        {t(`guides.shelfDescriptions.${shelf}`)}
      </AppText>
      <Illustration
        source={getContentImage(cover)}
        width={COVER_WIDTH}
        height={COVER_WIDTH / ILLUSTRATION_ASPECT_RATIO}
      />
    </TonalCard>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  description: { flexGrow: 1, flexBasis: 130 },
});
