import { StyleSheet, View } from 'react-native';
import { createKeywordStyles, createStylesByName } from './theme/createStylesByName.js';
import { spacing } from './theme/tokens.js';

export function Row({ gap = 'sm', align = 'center', justify, wrap, grow, style, ...viewProps }) {
  return (
    <View
      style={[
        styles.row,
        gapStyles[gap],
        alignStyles[align],
        justifyStyles[justify],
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
const gapStyles = createStylesByName('gap', spacing);
const POSITIONS = ['flex-start', 'center', 'flex-end'];
const alignStyles = createKeywordStyles('alignItems', [...POSITIONS, 'baseline', 'stretch']);
const justifyStyles = createKeywordStyles('justifyContent', [
  ...POSITIONS,
  'space-around',
  'space-between',
  'space-evenly',
]);
