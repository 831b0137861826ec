import { formatDate } from '@dentwright/domain/dates/formatDate.js';
import { describeLedgerEntry } from '@dentwright/domain/invoices/describeLedgerEntry.js';
import { listLedgerEntries } from '@dentwright/domain/invoices/ledger.js';
import { canReverseEntry } from '@dentwright/domain/invoices/payments.js';
import { joinParts } from '@dentwright/domain/text/textParts.js';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Money } from '../../components/Money.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { selectRecord } from '../../redux/records/recordSelectors.js';
import { selectIsOwner } from '../../redux/session/sessionSelectors.js';

function LedgerRow({ invoice, entry, onSelect }) {
  const isOwner = useSelector(selectIsOwner);
  const memberName = useSelector((state) => selectRecord(state, 'member', entry.userId)?.name);
  const hasActions = entry.type === 'payment' || (isOwner && canReverseEntry(invoice, entry));
  return (
    <ListRow
      title={describeLedgerEntry(entry)}
      subtitle={joinParts([joinParts([formatDate(entry.date), memberName]), entry.reason], '\n')}
      trailing={<Money cents={entry.cents} />}
      onPress={hasActions ? () => onSelect(entry) : undefined}
    />
  );
}

export function LedgerSection({ invoice, onSelectEntry }) {
  const entries = listLedgerEntries(invoice);
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title="Payments" />
      <Card>
        {entries.map((entry) => (
          <LedgerRow key={entry.id} invoice={invoice} entry={entry} onSelect={onSelectEntry} />
        ))}
      </Card>
    </>
  );
}
