import { StyleSheet, View } from 'react-native';
import { spacing } from './theme/tokens.js';

export function Column({ gap = 'md', align, justify, grow, style, ...viewProps }) {
  return (
    <View
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        grow && styles.grow,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
