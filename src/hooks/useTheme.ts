import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';
import type { Theme, ThemeColors } from '../constants/theme';

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds the styles once per theme, and returns a hook that selects the current ones. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME.colors));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
