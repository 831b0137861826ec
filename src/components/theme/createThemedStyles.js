import { StyleSheet } from 'react-native';
import { useTheme } from './useTheme.js';

/** Returns a hook that gives the style sheet for the current theme, built once per theme. */
export function createThemedStyles(buildStyles) {
  const stylesByTheme = new Map();

  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
