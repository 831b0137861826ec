import { createContext } from 'react';
import { MAX_FONT_SCALE } from './tokens.js';

/** The `maxFontSizeMultiplier` of all text inside. Bars lower it, and modals restore it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
