import { StyleSheet, useColorScheme } from 'react-native';
import { THEMES } from '../constants/theme';

export function useTheme() {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

/** Returns a hook that gives the styles of `createStyles(theme)` for the system's colour scheme. */
export function createStyleHook(createStyles) {
  const lightStyles = StyleSheet.create(createStyles(THEMES.light));
  const darkStyles = StyleSheet.create(createStyles(THEMES.dark));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
