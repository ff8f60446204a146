import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, type Tone, useTheme } from '../../theme';
import { PressableScale } from './PressableScale';

interface TonalCardProps {
  tone: Tone;
  /** Makes the whole card a button, which screen readers name by its text. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function TonalCard({ tone, onPress, style, children }: TonalCardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors[`${tone}Soft`] }, style];
  return onPress ? (
    <PressableScale onPress={() => onPress()} style={cardStyle}>
      {children}
    </PressableScale>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
});
