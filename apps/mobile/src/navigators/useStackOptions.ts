import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from '../theme';

export function useStackOptions(): NativeStackNavigationOptions {
  return useReducedMotion()
    ? { headerShown: false, animation: 'fade', animationDuration: durationsMs.fade }
    : { headerShown: false };
}
