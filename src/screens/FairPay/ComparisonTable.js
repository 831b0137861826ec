import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { getPanelLabel } from '@dentwright/domain/panels/panels.js';
import { View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';

function formatSide({ cents, needsPrice, included }) {
  if (needsPrice) return 'No price';
  return included && cents === 0 ? 'Included' : formatCents(cents);
}

function formatDifference(cents) {
  return cents ? `${cents > 0 ? '+' : ''}${formatCents(cents)}` : null;
}

function ComparisonRow({ title, note, currentText, otherText, variant = 'body' }) {
  const styles = useStyles();
  const spokenLabel = `${title}: ${currentText} on this estimate, ${otherText} on the other list`;
  return (
    <View accessible role="group" aria-label={spokenLabel} style={styles.row}>
      <View style={styles.title}>
        <Text variant="bodyStrong">{title}</Text>
        {Boolean(note) && (
          <Text variant="secondary" color="textMuted" tabular>
            {note}
          </Text>
        )}
      </View>
      <View style={styles.amounts}>
        <Text variant={variant} tabular align="right" style={styles.amount}>
          {currentText}
        </Text>
        <Text variant={variant} tabular align="right" style={styles.amount}>
          {otherText}
        </Text>
      </View>
    </View>
  );
}

export function ComparisonTable({ comparison, bodyStyle, otherListName }) {
  const styles = useStyles();
  const { rows, current, other } = comparison;
  return (
    <Card>
      <View style={styles.row}>
        <Text variant="caption" color="textMuted" style={styles.title}>
          Panel
        </Text>
        <View style={styles.amounts}>
          <Text variant="caption" color="textMuted" align="right" style={styles.heading}>
            This estimate
          </Text>
          <Text
            variant="caption"
            color="textMuted"
            align="right"
            numberOfLines={2}
            style={styles.heading}
          >
            {otherListName}
          </Text>
        </View>
      </View>
      {rows.map((row) => (
        <ComparisonRow
          key={row.panelKey ?? 'vehicle'}
          title={row.panelKey ? getPanelLabel(row.panelKey, bodyStyle) : 'Whole vehicle'}
          note={formatDifference(row.differenceCents)}
          currentText={formatSide(row.current)}
          otherText={formatSide(row.other)}
        />
      ))}
      <ComparisonRow
        title="Total"
        note={current.unpricedCount + other.unpricedCount > 0 && 'Incomplete'}
        variant="bodyStrong"
        currentText={formatCents(current.totalCents)}
        otherText={formatCents(other.totalCents)}
      />
    </Card>
  );
}

// Fits "$12,345.00"; longer amounts and larger text move both amounts under the title.
const AMOUNT_WIDTH = 88;

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flexGrow: 1, flexBasis: AMOUNT_WIDTH },
  amounts: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  amount: { minWidth: AMOUNT_WIDTH },
  heading: { width: AMOUNT_WIDTH },
}));
