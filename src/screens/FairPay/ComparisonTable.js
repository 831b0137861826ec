import { formatCents, formatDifference } from '@dentwright/domain/money/formatMoney.js';
import { getPanelLabel } from '@dentwright/domain/panels/panels.js';
import { View } from 'react-native';
import { Card } from '../../components/Card.js';
import { SplitRow } from '../../components/SplitRow.js';
import { Text } from '../../components/Text.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { useFontScale } from '../../components/theme/useFontScale.js';

function formatSide({ cents, needsPrice, included }) {
  if (needsPrice) return 'No price';
  return included && cents === 0 ? 'Included' : formatCents(cents);
}

// Fits "$12,345.00". Large text moves both amounts under the title.
const AMOUNT_WIDTH = 92;

function TableRow({ cells, children, ...rowProps }) {
  const styles = useStyles();
  const width = 2 * AMOUNT_WIDTH * useFontScale();
  return (
    <SplitRow
      style={styles.row}
      trailing={<View style={[styles.cells, { width }]}>{cells}</View>}
      {...rowProps}
    >
      {children}
    </SplitRow>
  );
}

function ComparisonRow({ title, note, currentText, otherText, variant = 'body' }) {
  const styles = useStyles();
  const spokenLabel = `${title}: ${currentText} on this estimate, ${otherText} on the other list`;
  const cells = [currentText, otherText].map((text, index) => (
    <Text key={index} variant={variant} tabular align="right" style={styles.amount}>
      {text}
    </Text>
  ));

  return (
    <TableRow accessible role="group" aria-label={spokenLabel} cells={cells}>
      <Text variant="bodyStrong">{title}</Text>
      {Boolean(note) && (
        <Text variant="secondary" color="textMuted" tabular>
          {note}
        </Text>
      )}
    </TableRow>
  );
}

export function ComparisonTable({ comparison, bodyStyle, otherListName }) {
  const styles = useStyles();
  const { rows, current, other } = comparison;
  const headings = ['This estimate', otherListName].map((text, index) => (
    <Text
      key={index}
      variant="caption"
      color="textMuted"
      align="right"
      numberOfLines={2}
      style={styles.heading}
    >
      {text}
    </Text>
  ));

  return (
    <Card>
      <TableRow cells={headings}>
        <Text variant="caption" color="textMuted">
          Panel
        </Text>
      </TableRow>
      {rows.map((row) => (
        <ComparisonRow
          key={row.panelKey ?? 'vehicle'}
          title={row.panelKey ? getPanelLabel(row.panelKey, bodyStyle) : 'Whole vehicle'}
          note={row.differenceCents ? formatDifference(row.differenceCents) : null}
          currentText={formatSide(row.current)}
          otherText={formatSide(row.other)}
        />
      ))}
      <ComparisonRow
        title={current.taxCents + other.taxCents > 0 ? 'Total before tax' : 'Total'}
        note={current.unpricedCount + other.unpricedCount > 0 && 'Incomplete'}
        variant="bodyStrong"
        currentText={formatCents(current.totalCents)}
        otherText={formatCents(other.totalCents)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  cells: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  amount: { minWidth: '48%' },
  heading: { flex: 1 },
}));
