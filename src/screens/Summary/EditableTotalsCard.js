import { buildTotals } from '@dentwright/domain/documents/estimate/priceBreakdown.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { ADJUSTMENT_LINE_KEY } from '@dentwright/domain/pricing/priceAdjustment.js';
import Pencil from 'lucide-react-native/icons/pencil';
import { Pressable, View } from 'react-native';
import { AmountRow } from '../../components/AmountRow.js';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { useTheme } from '../../components/theme/useTheme.js';
import { Totals } from '../../components/Totals.js';

function EditableAmountRow({ label, amount, onPress }) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${amount}`}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Text variant="bodyStrong" color="action" style={styles.label}>
        {label}
      </Text>
      <Pencil color={colors.action} size={sizes.iconSm} />
      <Text variant="bodyStrong" color="action" tabular style={styles.amount}>
        {amount}
      </Text>
    </Pressable>
  );
}

export function EditableTotalsCard({ version, openModal }) {
  const { inputs, priced } = version;
  const adjustment = priced.lines.find((line) => line.key === ADJUSTMENT_LINE_KEY);
  return (
    <Card padded>
      <View>
        <AmountRow label="Subtotal" amount={formatCents(priced.subtotalCents)} />
        <EditableAmountRow
          label={adjustment?.label ?? 'Discount or add-on'}
          amount={adjustment ? formatCents(adjustment.cents) : `${inputs.adjustmentPct}%`}
          onPress={() => openModal('adjustment')}
        />
        {inputs.taxRatePct > 0 && (
          <EditableAmountRow
            label={`Sales tax ${inputs.taxRatePct}%`}
            amount={formatCents(priced.taxCents)}
            onPress={() => openModal('tax')}
          />
        )}
        <Totals total={buildTotals(version).total} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ opacities, sizes, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  amount: { marginLeft: 'auto', flexShrink: 0 },
  pressed: { opacity: opacities.pressed },
}));
