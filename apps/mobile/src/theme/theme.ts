import { createContext, useContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Shadows in the light theme, and outlines in the dark one, where shadows do not show. */
  elevation: Record<'card' | 'action' | 'tabBar', ViewStyle>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  elevation: {
    card: { boxShadow: '0 4px 16px rgba(60, 20, 130, 0.07)' },
    action: { boxShadow: '0 6px 16px rgba(100, 32, 214, 0.28)' },
    tabBar: { boxShadow: '0 -4px 20px rgba(40, 14, 96, 0.12)' },
  },
};

const darkOutline = { boxShadow: `0 0 0 1px ${darkColors.outline}` };

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  elevation: { card: darkOutline, action: {}, tabBar: darkOutline },
};

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet built by `buildStyles` for the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
