import { formatDate } from '@dentwright/domain/dates/formatDate.js';
import { getPeriod, isDateInPeriod } from '@dentwright/domain/dates/periods.js';
import { describeBalance } from '@dentwright/domain/invoices/invoiceState.js';
import { buildStatement, listStatementTotals } from '@dentwright/domain/invoices/statement.js';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardList } from '../../components/CardList.js';
import { Column } from '../../components/Column.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Money } from '../../components/Money.js';
import { PeriodPicker } from '../../components/period/PeriodPicker.js';
import { Screen } from '../../components/Screen.js';
import { Totals } from '../../components/Totals.js';
import { shareStatementPdf } from '../../redux/documents/shareBillingPdfs.js';
import {
  selectAreInvoicesLoading,
  selectInvoiceRows,
} from '../../redux/invoices/invoiceSelectors.js';
import { selectIsOwner } from '../../redux/session/sessionSelectors.js';
import { useBusinessToday } from '../shared/dates/useBusinessToday.js';
import { showErrorToast } from '../shared/errors/showErrorToast.js';
import { useCustomerRows } from '../shared/records/useCustomerRows.js';

function StatementTotals({ statement }) {
  const balance = describeBalance(statement.closingBalanceCents);
  return (
    <Card padded>
      <Column gap="xs">
        <Totals rows={listStatementTotals(statement)} total={balance} totalVariant="title" />
      </Column>
    </Card>
  );
}

/** Takes `{customerId, customerName}`. */
export function StatementScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const rows = useCustomerRows(selectInvoiceRows, route.params);
  const isLoading = useSelector(selectAreInvoicesLoading);
  const isOwner = useSelector(selectIsOwner);
  const today = useBusinessToday();
  const [period, setPeriod] = useState(() => getPeriod('month', today));
  const { startDate } = period;
  // A period in progress ends today, so that nothing reads as overdue before it is.
  const endDate = isDateInPeriod(today, period) ? today : period.endDate;
  const statement = useMemo(
    () => (isLoading ? null : buildStatement(rows, { startDate, endDate })),
    [rows, startDate, endDate, isLoading],
  );
  const shareStatement = () => dispatch(shareStatementPdf({ ...route.params, statement }));

  return (
    <Screen
      title="Statement"
      subtitle={route.params.customerName}
      onBack={navigation.goBack}
      scroll={false}
      padded={false}
      footer={
        <Button
          label="Share statement"
          icon={Share}
          disabled={isLoading}
          onPress={() => shareStatement().catch(showErrorToast)}
        />
      }
    >
      <CardList
        data={statement?.activity ?? []}
        renderRow={({ description, date, invoiceId, invoiceNumber, cents }) => (
          <ListRow
            title={description}
            subtitle={`${invoiceNumber} · ${formatDate(date)}`}
            trailing={<Money cents={cents} />}
            onPress={() => navigation.navigate('Invoice', { invoiceId })}
          />
        )}
        header={
          <>
            {!isOwner && <Banner message="This covers only your own invoices." />}
            <PeriodPicker period={period} today={today} onChange={setPeriod} />
            {statement && <StatementTotals statement={statement} />}
          </>
        }
        ListEmptyComponent={
          isLoading ? (
            <LoadingState label="Loading invoices" />
          ) : (
            <EmptyState title="No activity in this period" />
          )
        }
      />
    </Screen>
  );
}
