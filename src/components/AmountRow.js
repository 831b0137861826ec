import { MIN_TEXT_WIDTH, SplitRow } from './SplitRow.js';
import { Text } from './Text.js';

const CHARACTER_WIDTH = 11;

/** A label and its formatted `amount`. With large text the amount moves to a line of its own. */
export function AmountRow({
  label,
  amount,
  variant = 'body',
  amountVariant = variant,
  amountColor,
}) {
  return (
    <SplitRow
      accessible
      minTextWidth={Math.min(MIN_TEXT_WIDTH, label.length * CHARACTER_WIDTH)}
      trailing={
        <Text variant={amountVariant} color={amountColor} tabular>
          {amount}
        </Text>
      }
    >
      <Text variant={variant}>{label}</Text>
    </SplitRow>
  );
}
