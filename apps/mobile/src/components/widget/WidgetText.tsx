import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { fonts } from '../../theme';

interface WidgetTextProps {
  text: string | null;
  variant: keyof typeof variantStyles;
  color: string;
  maxLineCount?: number;
}

/** It ignores the font scale because the preview is a picture of fixed size, with its own label. */
export function WidgetText({
  text,
  variant,
  color,
  maxLineCount = 1,
}: WidgetTextProps): ReactElement | null {
  return text === null ? null : (
    <Text
      allowFontScaling={false}
      numberOfLines={maxLineCount}
      style={[styles.text, variantStyles[variant], { color }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The font's descenders reach below these line heights, and `numberOfLines` would clip them.
  text: { paddingBottom: 4, marginBottom: -4 },
});

const variantStyles = StyleSheet.create({
  title: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 32 },
  smallTitle: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 25 },
  subtitle: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 21 },
  detail: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  smallDetail: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
});
