import { StyleSheet } from 'react-native';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';

/** A label and its formatted `amount`. With large text the amount moves to a line of its own. */
export function AmountRow({
  label,
  amount,
  variant = 'body',
  amountVariant = variant,
  amountColor,
}) {
  return (
    <Row wrap gap="sm" justify="flex-end" accessible>
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      <Text variant={amountVariant} color={amountColor} tabular>
        {amount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' } });
