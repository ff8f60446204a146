import { type ParamListBase, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useLayoutEffect } from 'react';

import { useTheme } from '../../theme';

/** Makes the status bar's content white on the enclosing screen, which must be a stack's. */
export function LightStatusBar(): null {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const { isDark } = useTheme();
  useLayoutEffect(() => {
    navigation.setOptions({ statusBarStyle: 'light' });
    return () => navigation.setOptions({ statusBarStyle: isDark ? 'light' : 'dark' });
  }, [navigation, isDark]);
  return null;
}
