import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { GradientFill } from './GradientFill';
import { LightStatusBar } from './LightStatusBar';

/** The violet top of a scrolling screen. It ends in the rounded edge of the page below it. */
export function HeroSection({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <LightStatusBar />
      <View style={styles.overscrollFill} />
      <GradientFill colors={[colors.heroStart, colors.heroEnd]} />
      <View style={styles.content}>{children}</View>
      <View style={styles.pageEdge} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The content that follows starts inside the rounded edge.
  section: { marginBottom: spacing.lg - radii.panel, backgroundColor: colors.heroEnd },
  // iOS shows the area above the content while a scroll view bounces.
  overscrollFill: {
    position: 'absolute',
    top: -1000,
    left: 0,
    right: 0,
    height: 1001,
    backgroundColor: colors.heroStart,
  },
  content: { overflow: 'hidden', paddingBottom: spacing.lg },
  pageEdge: {
    height: radii.panel + 1,
    marginBottom: -1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.background,
  },
}));
