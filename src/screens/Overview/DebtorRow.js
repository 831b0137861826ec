import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import { joinParts } from '@dentwright/domain/text/textParts.js';
import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ListRow.js';
import { Money } from '../../components/Money.js';

function describeDebts({ debts, overdueDayCount, creditCents }) {
  const age = `${debts.length > 1 ? 'Up to ' : ''}${formatCount(overdueDayCount, 'day')} overdue`;
  return joinParts(
    [
      formatCount(debts.length, 'invoice'),
      overdueDayCount > 0 ? age : 'Not overdue',
      creditCents > 0 && `${formatCents(creditCents)} credit`,
    ],
    '\n',
  );
}

export function DebtorRow({ debtor }) {
  const navigation = useNavigation();
  const { customerId, customerName, owedCents } = debtor;
  return (
    <ListRow
      title={customerName}
      subtitle={describeDebts(debtor)}
      trailing={<Money cents={owedCents} />}
      onPress={() => navigation.navigate('Invoices', { customerId, customerName })}
    />
  );
}
