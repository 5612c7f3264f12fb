import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Colors, type Theme } from '../../config/theme';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  createStyles: (colors: Colors) => T,
): () => T {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME.colors));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
