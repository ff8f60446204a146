import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

interface FooterLayoutProps {
  /** Stays fixed under `children`, clear of the home bar. */
  footer: ReactNode;
  children: ReactNode;
}

export function FooterLayout({ footer, children }: FooterLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      {children}
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { gap: spacing.xs, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});
