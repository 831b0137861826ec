import { StyleSheet, View } from 'react-native';
import { spacing } from './theme/tokens.js';
import { useFontScale } from './theme/useFontScale.js';

export const MIN_TEXT_WIDTH = 104;

/** Shows `trailing` beside `children`, or under them when it would leave their text too narrow. */
export function SplitRow({
  trailing,
  minTextWidth = MIN_TEXT_WIDTH,
  align = 'center',
  style,
  children,
  ...viewProps
}) {
  const flexBasis = minTextWidth * useFontScale();
  return (
    <View style={[styles.row, { alignItems: align }, style]} {...viewProps}>
      <View style={[styles.texts, { flexBasis }]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
});
