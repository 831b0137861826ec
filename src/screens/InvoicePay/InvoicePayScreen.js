import { formatDate } from '@dentwright/domain/dates/formatDate.js';
import { formatShortDate } from '@dentwright/domain/dates/formatPeriod.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { sumField } from '@dentwright/domain/money/sumField.js';
import { describePayJobs, describePosting } from '@dentwright/domain/pay/describePay.js';
import { listPostings } from '@dentwright/domain/pay/payStatement.js';
import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { AmountRow } from '../../components/AmountRow.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { Money } from '../../components/Money.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { Screen } from '../../components/Screen.js';
import { selectInvoiceRow } from '../../redux/invoices/invoiceSelectors.js';
import {
  selectPayeeLookup,
  selectPayees,
  selectPayEntryRows,
} from '../../redux/pay/paySelectors.js';
import { CompleteIndexes } from '../shared/records/CompleteIndexes.js';
import { CorrectionSheet } from './CorrectionSheet.js';

const TITLE = 'Pay shares';

export function InvoicePayScreen({ navigation, route }) {
  const invoice = useSelector((state) => selectInvoiceRow(state, route.params.invoiceId));
  return (
    <CompleteIndexes kinds={['invoice', 'payEntry']} title={TITLE}>
      {invoice?.status === 'issued' ? (
        <InvoicePay invoice={invoice} />
      ) : (
        <Screen title={TITLE} onBack={navigation.goBack}>
          <EmptyState
            icon={FileX}
            title={invoice ? `Invoice ${invoice.number} is void` : 'This invoice is no longer here'}
            message="No one has a share of it. Any that it had were taken back."
          />
        </Screen>
      )}
    </CompleteIndexes>
  );
}

function describeShare(row) {
  const corrections = listPostings(row)
    .filter(({ type }) => type === 'correction')
    .map((posting) => `${formatShortDate(posting.date)} · ${describePosting(posting)}`);
  return [describePayJobs(row), ...corrections].join('\n');
}

/** An author without a share is listed too, since that usually means a percent was missing. */
function listShares(invoice, payEntryRows) {
  const shares = payEntryRows
    .filter(({ invoiceId }) => invoiceId === invoice.id)
    .map((row) => ({
      payeeId: row.payeeId,
      shareCents: row.shareCents,
      description: describeShare(row),
    }))
    .sort((first, second) => second.shareCents - first.shareCents);
  const authorShares = [...new Set(invoice.portions.map(({ authorId }) => authorId))]
    .filter((authorId) => !shares.some(({ payeeId }) => payeeId === authorId))
    .map((payeeId) => ({ payeeId, shareCents: 0, description: 'No share when invoiced' }));
  return [...shares, ...authorShares];
}

function InvoicePay({ invoice }) {
  const navigation = useNavigation();
  const payees = useSelector(selectPayees);
  const getPayee = useSelector(selectPayeeLookup);
  const payEntryRows = useSelector(selectPayEntryRows);
  const shares = useMemo(() => listShares(invoice, payEntryRows), [invoice, payEntryRows]);
  const [correctedShare, setCorrectedShare] = useState(null);
  const [isAdding, setIsAdding] = useState(false);

  const businessCents = invoice.subtotalCents - sumField(shares, 'shareCents');
  const candidates = payees.filter(
    ({ id, isActive }) => isActive && !shares.some(({ payeeId }) => payeeId === id),
  );

  return (
    <Screen
      title={TITLE}
      subtitle={`Invoice ${invoice.number} · ${invoice.customerName}`}
      onBack={navigation.goBack}
      footer={
        candidates.length > 0 && (
          <Button
            label="Add a share"
            icon={UserPlus}
            variant="secondary"
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <Card>
        {shares.map((share) => (
          <ListRow
            key={share.payeeId}
            title={getPayee(share.payeeId).name}
            subtitle={share.description}
            trailing={<Money cents={share.shareCents} />}
            onPress={() => setCorrectedShare(share)}
          />
        ))}
      </Card>
      <Card padded role="group" aria-label="Totals">
        <AmountRow label="The business keeps" amount={formatCents(businessCents)} />
        <AmountRow
          variant="bodyStrong"
          amountVariant="title"
          label="Invoice before tax"
          amount={formatCents(invoice.subtotalCents)}
        />
      </Card>
      <Banner
        message={`These shares were fixed on ${formatDate(invoice.issueDate)}. Tap one to correct it. The difference shows in the current period.`}
      />
      <OptionSheet
        visible={isAdding}
        title="Add a share for"
        options={candidates.map(({ id, name }) => ({ value: id, label: name }))}
        onSelect={(payeeId) => setCorrectedShare({ payeeId, shareCents: 0 })}
        onClose={() => setIsAdding(false)}
      />
      <CorrectionSheet
        invoiceId={invoice.id}
        share={correctedShare}
        businessCents={businessCents}
        onClose={() => setCorrectedShare(null)}
      />
    </Screen>
  );
}
