import { StyleSheet, View } from 'react-native';
import { spacing } from './theme/tokens.js';

export function Row({ gap = 'sm', align = 'center', justify, wrap, grow, style, ...viewProps }) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
