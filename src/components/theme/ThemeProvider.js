import { createContext } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors.js';
import { fonts, opacities, radii, sizes, spacing, typography } from './tokens.js';

const tokens = { fonts, opacities, radii, sizes, spacing, typography };
const lightTheme = { ...tokens, colors: lightColors, isDark: false };
const darkTheme = { ...tokens, colors: darkColors, isDark: true };

export const ThemeContext = createContext(lightTheme);

/** Subscribes to the system's color scheme once, instead of once in every themed component. */
export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
