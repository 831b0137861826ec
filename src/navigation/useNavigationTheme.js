import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../components/theme/useTheme.js';

/** The navigator paints its own background during transitions. */
export function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.ground } };
  }, [colors, isDark]);
}
