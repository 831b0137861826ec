import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors.js';
import { fonts, opacities, radii, sizes, spacing, typography } from './tokens.js';

const tokens = { fonts, opacities, radii, sizes, spacing, typography };
const lightTheme = { ...tokens, colors: lightColors, isDark: false };
const darkTheme = { ...tokens, colors: darkColors, isDark: true };

export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
