import { StyleSheet } from 'react-native';
import { Money } from './Money.js';
import { SplitRow } from './SplitRow.js';
import { Text } from './Text.js';

/** The first line of an estimate's or invoice's row. `isCanceled` strikes the amount through. */
export function AmountHeadline({ title, cents, isCanceled }) {
  return (
    <SplitRow
      align="flex-start"
      trailing={<Money variant="heading" cents={cents} style={isCanceled && styles.canceled} />}
    >
      <Text variant="heading" numberOfLines={2}>
        {title}
      </Text>
    </SplitRow>
  );
}

const styles = StyleSheet.create({ canceled: { textDecorationLine: 'line-through' } });
