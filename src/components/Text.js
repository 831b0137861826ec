import { Text as NativeText, StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, typography } from './theme/tokens.js';
import { useTheme } from './theme/useTheme.js';

/** `variant` is a key of `typography`; `color` is the name of a color role. */
export function Text({ variant = 'body', color = 'text', align, tabular, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        tabular && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...typography, tabular: { fontVariant: ['tabular-nums'] } });
