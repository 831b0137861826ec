import { useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { createKeywordStyles, createStylesByName } from './theme/createStylesByName.js';
import { createThemedStyles } from './theme/createThemedStyles.js';
import { MaxFontScaleContext } from './theme/MaxFontScaleContext.js';
import { typography } from './theme/tokens.js';

// Above this, a six-figure total is wider than a small phone.
const MAX_FONT_SIZE = 44;

/** `variant` is a key of `typography`; `color` is the name of a color role. */
export function Text({ variant = 'body', color = 'text', align, tabular, style, ...textProps }) {
  const colorStyles = useColorStyles();
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    MAX_FONT_SIZE / typography[variant].fontSize,
  );
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles[variant],
        tabular && styles.tabular,
        colorStyles[color],
        alignStyles[align],
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...typography, tabular: { fontVariant: ['tabular-nums'] } });
const alignStyles = createKeywordStyles('textAlign', ['left', 'center', 'right']);
const useColorStyles = createThemedStyles(({ colors }) => {
  const roles = Object.entries(colors).filter(([, value]) => typeof value === 'string');
  return createStylesByName('color', Object.fromEntries(roles));
});
