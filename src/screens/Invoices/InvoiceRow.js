import { formatDate } from '@dentwright/domain/dates/formatDate.js';
import { joinParts, labelValue } from '@dentwright/domain/documents/parts/text.js';
import { getInvoiceBalance } from '@dentwright/domain/invoices/ledger.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Money } from '../../components/Money.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { LineRow } from '../EstimateLines/LineRow.js';
import { InvoiceChip } from './InvoiceChip.js';

export const InvoiceRow = memo(function InvoiceRow({ row, today, showsCustomer }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { balanceCents } = getInvoiceBalance(row);
  const details = joinParts([
    showsCustomer && row.number,
    formatDate(row.issueDate),
    formatCount(row.vehicleCount, 'vehicle'),
    labelValue('PO', row.poNumber),
  ]);

  return (
    <LineRow onPress={() => navigation.navigate('Invoice', { invoiceId: row.id })}>
      <Row align="flex-start">
        <Text variant="heading" numberOfLines={2} style={styles.title}>
          {showsCustomer ? row.customerName : `Invoice ${row.number}`}
        </Text>
        <Money
          variant="heading"
          cents={row.totalCents}
          style={row.status === 'void' && styles.void}
        />
      </Row>
      <Text variant="secondary" color="textMuted" numberOfLines={2}>
        {details}
      </Text>
      <Row wrap justify="space-between" style={styles.state}>
        <InvoiceChip invoice={row} today={today} />
        {balanceCents !== 0 && (
          <Text variant="label" tabular>
            {`${formatCents(Math.abs(balanceCents))} ${balanceCents > 0 ? 'due' : 'credit'}`}
          </Text>
        )}
      </Row>
    </LineRow>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  title: { flex: 1 },
  void: { textDecorationLine: 'line-through' },
  state: { marginTop: spacing.sm },
}));
