import { formatDate } from '@dentwright/domain/dates/formatDate.js';
import { getOwedCents } from '@dentwright/domain/invoices/invoiceState.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CheckboxRow } from '../../components/CheckboxRow.js';
import { FieldFrame } from '../../components/FieldFrame.js';
import { useChoiceController } from '../../components/form/useChoiceController.js';
import { Money } from '../../components/Money.js';

const PAGE_SIZE = 30;

/** Picks which of `rows` one payment covers, and shows the part of it that each would receive. */
export function CoveredInvoicesField({ form, rows, allocations, onItemize, onChange }) {
  const {
    ref,
    value: selectedIds,
    error,
    onChange: selectIds,
  } = useChoiceController({ form, name: 'invoiceIds', onChange });
  const [limit, setLimit] = useState(PAGE_SIZE);
  const shownRows = rows.filter(({ id }, index) => index < limit || selectedIds.includes(id));
  const centsById = new Map(allocations.map(({ invoiceId, cents }) => [invoiceId, cents]));
  const canItemize = Boolean(onItemize) && selectedIds.length > 1;

  function selectInvoice(invoiceId, isSelected) {
    selectIds(
      isSelected ? [...selectedIds, invoiceId] : selectedIds.filter((id) => id !== invoiceId),
    );
  }

  return (
    <FieldFrame
      ref={ref}
      label="Invoices it covers"
      error={error}
      hint={canItemize ? 'The oldest is paid first.' : undefined}
    >
      <Card>
        {shownRows.map((row) => (
          <CheckboxRow
            key={row.id}
            label={row.number}
            description={`${formatDate(row.issueDate)}\n${formatCents(getOwedCents(row))} due`}
            checked={selectedIds.includes(row.id)}
            onChange={(isSelected) => selectInvoice(row.id, isSelected)}
            trailing={selectedIds.includes(row.id) && <Money cents={centsById.get(row.id) ?? 0} />}
          />
        ))}
        {shownRows.length < rows.length && (
          <Button
            compact
            variant="plain"
            label="Show more invoices"
            onPress={() => setLimit(limit + PAGE_SIZE)}
          />
        )}
        {canItemize && (
          <Button compact variant="plain" label="Set each invoice's amount" onPress={onItemize} />
        )}
      </Card>
    </FieldFrame>
  );
}
