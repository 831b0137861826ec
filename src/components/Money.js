import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { StyleSheet } from 'react-native';
import { Text } from './Text.js';

export function Money({ cents, variant = 'bodyStrong', style, ...textProps }) {
  return (
    <Text variant={variant} tabular style={[styles.amount, style]} {...textProps}>
      {formatCents(cents)}
    </Text>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });
