import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { createThemedStyles, spacing } from '../../theme';

interface ScrollScreenProps {
  /** Stays fixed above the content, and covers the top safe-area inset. */
  header: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen whose children scroll in a column with the standard gutter and gap. */
export function ScrollScreen({ header, scrollViewRef, children }: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <View style={[styles.divider, isScrolled && styles.visibleDivider]} />
      <ScrollView
        ref={scrollViewRef}
        scrollEventThrottle={100}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1 },
  divider: { height: 1, marginTop: -1 },
  visibleDivider: { backgroundColor: colors.outline },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
}));
