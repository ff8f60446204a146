import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs, spacing, useTheme } from '../../theme';
import { GradientFill } from '../ui/GradientFill';
import { HeroGlow } from '../ui/HeroGlow';
import { MoonDisc } from '../ui/MoonDisc';
import { StarField } from '../ui/StarField';

interface CounterButtonProps {
  /** Read by screen readers in place of `children`. */
  label: string;
  onPress(): void;
  /** Drawn behind the button, centred on it. It can extend `COUNTER_MARGIN` past the edge. */
  decoration: ReactNode;
  children: ReactNode;
}

export const COUNTER_MARGIN = 38;
export const REGULAR_COUNTER_DIAMETER = 224;

const COMPACT_COUNTER_DIAMETER = 184;
const COMPACT_WINDOW_HEIGHT = 700;
const PRESSED_SCALE = 0.94;

export function useCounterDiameter(): number {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT
    ? COMPACT_COUNTER_DIAMETER
    : REGULAR_COUNTER_DIAMETER;
}

/** The moon-shaped button of both timers, in its night sky. Place it first in a `HeroSection`. */
export function CounterButton({
  label,
  onPress,
  decoration,
  children,
}: CounterButtonProps): ReactElement {
  const theme = useTheme();
  const { colors } = theme;
  const diameter = useCounterDiameter();
  const height = diameter + 2 * COUNTER_MARGIN;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <View style={[styles.centered, { height }]}>
      <HeroGlow diameter={diameter * 1.9} />
      {/* Blends the glow into the fixed header, which would otherwise cut it off. */}
      <View style={styles.topFade}>
        <GradientFill colors={[colors.heroStart, `${colors.heroStart}00`]} />
      </View>
      <StarField height={height} />
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.centered]}>
        {decoration}
      </View>
      <Animated.View style={scaleStyle}>
        <Pressable
          role="button"
          aria-label={label}
          onPress={() => onPress()}
          onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: durationsMs.press }))}
          onPressOut={() => scale.set(withSpring(1))}
          style={{ borderRadius: diameter / 2 }}
        >
          <MoonDisc diameter={diameter} theme={theme} />
          <View style={[StyleSheet.absoluteFill, styles.centered]}>{children}</View>
        </Pressable>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  topFade: { position: 'absolute', top: 0, left: 0, right: 0, height: 2 * spacing.xxl },
});
