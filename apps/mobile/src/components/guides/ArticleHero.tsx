import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Article } from '../../content/articles';
import { getContentImage, ILLUSTRATION_ASPECT_RATIO } from '../../content/images';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsAfterLoss } from '../../store/pregnanciesSlice';
import { createThemedStyles, spacing } from '../../theme';
import { HeroGlow } from '../ui/HeroGlow';
import { HeroSection } from '../ui/HeroSection';
import { Illustration } from '../ui/Illustration';
import { StarField } from '../ui/StarField';

export const ARTWORK_HEIGHT = 200;
const DISC_DIAMETER = 168;

export function ArticleHero({ article }: { article: Article }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Every cover shows a bump or a baby.
  const cover = useAppSelector(selectIsAfterLoss) ? null : article.image;
  return (
    <HeroSection>
      <View style={[styles.artwork, { marginTop: insets.top + spacing.xxl }]}>
        <StarField height={ARTWORK_HEIGHT - spacing.xxl} />
        {cover === null ? (
          <>
            <HeroGlow diameter={DISC_DIAMETER * 1.4} />
            <View style={styles.disc}>
              <Illustration source={getContentImage(article.icon)} width={104} />
            </View>
          </>
        ) : (
          <Illustration
            source={getContentImage(cover)}
            width={ARTWORK_HEIGHT * ILLUSTRATION_ASPECT_RATIO}
            height={ARTWORK_HEIGHT}
          />
        )}
      </View>
    </HeroSection>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  artwork: { height: ARTWORK_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: DISC_DIAMETER,
    height: DISC_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_DIAMETER / 2,
    backgroundColor: colors.onHeroMuted,
  },
}));
