import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs, spacing } from '../../theme';

const SLIDE_DISTANCE = 24;

/** Fades `children` in when `week` changes, sliding from the side of the new week. */
export function WeekTransition({
  week,
  children,
}: {
  week: number;
  children: ReactNode;
}): ReactElement {
  const isMotionReduced = useReducedMotion();
  const previousWeek = useRef(week);
  /** 1 or -1 at the start of a transition, by direction, and 0 at rest. */
  const displacement = useSharedValue(0);
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(displacement.get()),
    transform: [{ translateX: isMotionReduced ? 0 : displacement.get() * SLIDE_DISTANCE }],
  }));

  useLayoutEffect(() => {
    if (week !== previousWeek.current) {
      const duration = isMotionReduced ? durationsMs.fade : durationsMs.weekChange;
      displacement.set(Math.sign(week - previousWeek.current));
      displacement.set(withTiming(0, { duration, reduceMotion: ReduceMotion.Never }));
      previousWeek.current = week;
    }
  }, [displacement, isMotionReduced, week]);

  return <Animated.View style={[styles.column, transitionStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ column: { gap: spacing.md } });
