import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/Column.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { sizes } from '../../../components/theme/tokens.js';

export function LegendRow({ symbol, title, message }) {
  return (
    <Row gap="md">
      <View style={styles.symbol}>{symbol}</View>
      <Column gap="none" grow>
        <Text variant="bodyStrong">{title}</Text>
        {Boolean(message) && (
          <Text variant="secondary" color="textMuted">
            {message}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ symbol: { width: sizes.badge, alignItems: 'center' } });
