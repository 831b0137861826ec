import { StyleSheet, View } from 'react-native';
import { Money } from './Money.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

/** Labelled amounts side by side, each `{label, cents}`. They wrap rather than cut an amount. */
export function Figures({ figures, variant = 'heading' }) {
  return (
    <Row wrap align="flex-start">
      {figures.map(({ label, cents }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Money cents={cents} variant={variant} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: '30%' } });
