import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { radii, spacing, useTheme } from '../../theme';
import { GradientFill } from '../ui/GradientFill';
import { HeroSection } from '../ui/HeroSection';

interface HomeLayoutProps {
  /** `isCollapsed` is true once the hero's headline has scrolled under the header. */
  renderHeader(isCollapsed: boolean): ReactNode;
  /** The height of the header, without the safe-area inset. */
  headerHeight: number;
  hero: ReactNode;
  children: ReactNode;
}

const BACKDROP_FADE_OFFSET = 32;
const COLLAPSE_OFFSET = 240;

/** A fixed header over a hero that scrolls away beneath it, followed by a column of cards. */
export function HomeLayout({
  renderHeader,
  headerHeight,
  hero,
  children,
}: HomeLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), [0, BACKDROP_FADE_OFFSET], [0, 1], 'clamp'),
  }));

  useAnimatedReaction(
    () => scrollY.get() > COLLAPSE_OFFSET,
    (isPastOffset, wasPastOffset) => {
      if (isPastOffset !== wasPastOffset) {
        scheduleOnRN(setIsCollapsed, isPastOffset);
      }
    },
  );

  return (
    <View style={styles.screen}>
      {/* Contrast checkers do not look into the scroll view for the header's background. */}
      <View
        style={[
          styles.headerBase,
          { height: insets.top + headerHeight, backgroundColor: colors.heroStart },
        ]}
      />
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Animated.View
          style={[styles.headerBackdrop, { backgroundColor: colors.heroEnd }, backdropStyle]}
        >
          <GradientFill colors={[colors.heroStart, colors.heroEnd]} />
        </Animated.View>
        {renderHeader(isCollapsed)}
      </View>
      <Animated.ScrollView onScroll={handleScroll} showsVerticalScrollIndicator={false}>
        <HeroSection>
          <View style={{ paddingTop: insets.top + headerHeight + spacing.xs }}>{hero}</View>
        </HeroSection>
        <View style={[styles.cards, { paddingBottom }]}>{children}</View>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  headerBase: { position: 'absolute', top: 0, left: spacing.sm, right: spacing.sm },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  headerBackdrop: {
    ...StyleSheet.absoluteFill,
    bottom: -spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  cards: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
