import { type ReactElement, useContext } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { COMPACT_FONT_SCALE_LIMIT, useTheme } from '../../theme';
import { IsInSheetContext } from './sheetContext';

/** An unstyled, themed text input that also works inside a `ModalSheet`. */
export function AppTextInput(props: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { SheetTextInput } = useServices().views;
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      {...props}
    />
  );
}
