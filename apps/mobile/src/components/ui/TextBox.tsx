import { type ReactElement, useState } from 'react';
import { type StyleProp, type TextInputProps, View, type ViewStyle } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT } from '../../theme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { useFieldStyles } from './fieldStyles';

interface TextBoxProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** Read by screen readers; the enclosing `FormField` shows the visible label. */
  label: string;
  unit?: string;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextBox({
  label,
  unit,
  isInvalid = false,
  style,
  ...inputProps
}: TextBoxProps): ReactElement {
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox, style]}
    >
      <AppTextInput
        accessibilityLabel={label}
        style={[styles.value, styles.input]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {unit !== undefined && (
        <AppText aria-hidden variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {unit}
        </AppText>
      )}
    </View>
  );
}
