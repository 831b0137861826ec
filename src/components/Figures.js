import { StyleSheet, View } from 'react-native';
import { Money } from './Money.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

const CONTENT_WIDTH_PCT = 90;

/** Labelled amounts side by side, each `{label, cents}`. They wrap rather than cut an amount. */
export function Figures({ figures, variant = 'heading' }) {
  // Equal widths align the figures of adjacent rows. The remainder is for the gaps.
  const minWidth = `${CONTENT_WIDTH_PCT / figures.length}%`;
  return (
    <Row wrap align="flex-start">
      {figures.map(({ label, cents }) => (
        <View key={label} accessible style={[styles.figure, { minWidth }]}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Money cents={cents} variant={variant} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
