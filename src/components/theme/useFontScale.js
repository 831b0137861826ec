import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { MaxFontScaleContext } from './MaxFontScaleContext.js';

/** Returns the factor, at least 1, by which a width must grow to hold the same text as by default. */
export function useFontScale() {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), useContext(MaxFontScaleContext));
}
