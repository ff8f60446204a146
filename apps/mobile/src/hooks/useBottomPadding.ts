import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../theme';

/** The tab bar covers this much of the screen above it, so that content shows in its corners. */
export const TAB_BAR_OVERLAP = radii.panel;

/** Returns the padding that keeps the end of scrolling content clear of the tab bar or home bar. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (isInTab ? TAB_BAR_OVERLAP : insets.bottom) + spacing.lg;
}
