import { formatDate } from '@dentwright/domain/dates/formatDate.js';
import { getInvoiceBalance } from '@dentwright/domain/invoices/ledger.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import { joinParts, labelValue } from '@dentwright/domain/text/textParts.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { AmountHeadline } from '../../components/AmountHeadline.js';
import { CardRow } from '../../components/CardRow.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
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
    <CardRow onPress={() => navigation.navigate('Invoice', { invoiceId: row.id })}>
      <AmountHeadline
        title={showsCustomer ? row.customerName : `Invoice ${row.number}`}
        cents={row.totalCents}
        isCanceled={row.status === 'void'}
      />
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
    </CardRow>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  state: { marginTop: spacing.sm },
}));
