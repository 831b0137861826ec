import { View } from 'react-native';
import { Money } from './Money.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

// The rest is for the gaps. Equal shares line the columns up from one row to the next.
const COLUMNS_WIDTH_PCT = 90;

/** Labelled amounts side by side, each `{label, cents}`. They wrap rather than cut an amount. */
export function Figures({ figures, variant = 'heading' }) {
  const figureStyle = { flexGrow: 1, minWidth: `${COLUMNS_WIDTH_PCT / figures.length}%` };

  return (
    <Row wrap align="flex-start">
      {figures.map(({ label, cents }) => (
        <View key={label} accessible style={figureStyle}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Money cents={cents} variant={variant} />
        </View>
      ))}
    </Row>
  );
}
