import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { durationsMs, useTheme } from '../theme';

export function useStackOptions(): NativeStackNavigationOptions {
  const { isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    // React Native's StatusBar has no effect in an app built with the iOS 27 SDK.
    statusBarStyle: isDark ? 'light' : 'dark',
    ...(isMotionReduced && { animation: 'fade', animationDuration: durationsMs.fade }),
  };
}
