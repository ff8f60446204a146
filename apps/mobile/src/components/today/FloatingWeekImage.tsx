import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { getWeekImages } from '../../content/weeks';
import { Illustration } from '../ui/Illustration';

const FLOAT_DISTANCE = 4;
const HALF_CYCLE = { duration: 3_000, easing: Easing.inOut(Easing.sin) };

export function FloatingWeekImage({ week, size }: { week: number; size: number }): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const offsetY = useSharedValue(0);
  const floatStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    if (isFocused && !isMotionReduced) {
      const cycle = withSequence(
        withTiming(-FLOAT_DISTANCE, HALF_CYCLE),
        withTiming(FLOAT_DISTANCE, HALF_CYCLE),
      );
      offsetY.set(withRepeat(cycle, -1));
    }
    return () => cancelAnimation(offsetY);
  }, [isFocused, isMotionReduced, offsetY]);

  return (
    <Animated.View style={floatStyle}>
      <Illustration
        source={getWeekImages(week).baby}
        width={size}
        label={`${t('today.weekImage', { week })}. ${t('today.notToScale')}`}
      />
    </Animated.View>
  );
}
