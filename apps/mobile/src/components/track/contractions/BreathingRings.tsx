import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, radii } from '../../../theme';
import { COUNTER_MARGIN, useCounterDiameter } from '../CounterButton';

const INHALE_MS = 4_000;
const EXHALE_MS = 6_000;
const EXHALED_SCALE = 0.88;

/** Two rings around the counter button, which pace slow breathing while `isAnimated`. */
export function BreathingRings({ isAnimated }: { isAnimated: boolean }): ReactElement {
  const styles = useStyles();
  const outerDiameter = useCounterDiameter() + 2 * COUNTER_MARGIN - 4;
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(EXHALED_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    const createBreathAnimation = (): number =>
      withSequence(
        withTiming(1, { duration: INHALE_MS }),
        withTiming(EXHALED_SCALE, { duration: EXHALE_MS }),
      );
    scale.set(
      isAnimated && !isMotionReduced
        ? withRepeat(createBreathAnimation(), -1)
        : withTiming(EXHALED_SCALE),
    );
    return () => cancelAnimation(scale);
  }, [isAnimated, isMotionReduced, scale]);

  return (
    <Animated.View
      style={[styles.outerRing, { width: outerDiameter, height: outerDiameter }, scaleStyle]}
    >
      {isAnimated && <View style={styles.innerRing} />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outerRing: {
    padding: 10,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.heroTrack,
  },
  innerRing: { flex: 1, borderRadius: radii.pill, backgroundColor: `${colors.heroGlow}59` },
}));
