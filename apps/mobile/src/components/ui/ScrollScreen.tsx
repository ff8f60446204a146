import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { spacing } from '../../theme';

interface ScrollScreenProps {
  /** Stays fixed above the content, and covers the top safe-area inset. */
  header: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen whose children scroll in a column with the standard gutter and gap. */
export function ScrollScreen({ header, scrollViewRef, children }: ScrollScreenProps): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
