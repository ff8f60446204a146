import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  COMPACT_FONT_SCALE_LIMIT,
  createThemedStyles,
  MIN_TOUCH_TARGET,
  spacing,
} from '../../theme';
import { AppText } from '../ui/AppText';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ARTWORK_HEIGHT } from './ArticleHero';

interface ArticleTopBarProps {
  title: string;
  scrollOffset: SharedValue<number>;
}

const FADE_OFFSETS = [ARTWORK_HEIGHT / 2, ARTWORK_HEIGHT];

/** Keeps the back button on screen, and fades in a titled bar as the hero scrolls away. */
export function ArticleTopBar({ title, scrollOffset }: ArticleTopBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_OFFSETS, [0, 1], 'clamp'),
  }));
  return (
    <View style={styles.bar}>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.fill, { paddingTop: insets.top }, fadeStyle]}
      >
        <AppText
          variant="subheading"
          color="onHero"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {title}
        </AppText>
      </Animated.View>
      <ScreenHeader variant="hero" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  fill: {
    justifyContent: 'center',
    paddingLeft: spacing.gutter + MIN_TOUCH_TARGET + spacing.md,
    paddingRight: spacing.gutter,
    backgroundColor: colors.heroStart,
  },
}));
