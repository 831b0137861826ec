import { StyleSheet, View } from 'react-native';
import { typography } from './theme/tokens.js';
import { useFontScale } from './theme/useFontScale.js';

/** Centers `icon` on the first line of the text beside it, whose variant is `textVariant`. */
export function FirstLineIcon({ icon: Icon, textVariant, ...iconProps }) {
  const height = typography[textVariant].lineHeight * useFontScale();
  return (
    <View style={[styles.line, { height }]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' } });
