import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  type ColorName,
  COMPACT_FONT_SCALE_LIMIT,
  DEFAULT_FONT_SCALE_LIMIT,
  type TextVariant,
  typography,
  useTheme,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `textDefault` for body text, `textMuted` for small text, else `textStrong`. */
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  bodyLarge: 'textDefault',
  body: 'textDefault',
  caption: 'textMuted',
  overline: 'textMuted',
};

export function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'textStrong',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const isLarge = typography[variant].fontSize >= typography.title.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? COMPACT_FONT_SCALE_LIMIT : DEFAULT_FONT_SCALE_LIMIT}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
